import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius } from '@/constants/theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[styles.skeleton, style, !isMotionReduced && PULSE_ANIMATION]} />;
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
});
