import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export type PressableScaleProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every tappable element: it has a role, a pressed state and a disabled state. */
export function PressableScale({ style, disabled, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
