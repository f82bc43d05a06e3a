import 'react-native-svg';

// The source of the per-icon Phosphor modules passes `className` to `Svg`.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
