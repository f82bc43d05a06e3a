import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

const BORDER_WIDTH = 1;

/** Width inside a section's border and `padding`. It needs no layout pass, so nothing jumps. */
export function useSectionWidth(padding: number = spacing.lg): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return width - left - right - 2 * (spacing.screen + BORDER_WIDTH + padding);
}
