import { colors } from '@/constants/theme';

/** react-native-web ignores `thumbColor` on a switch that is on, and paints the thumb teal. */
export function applySwitchColor(): void {
  const style = document.createElement('style');
  style.textContent = `div:has(+ input[role="switch"]:checked) { background: ${colors.accent} !important }`;
  document.head.append(style);
}
