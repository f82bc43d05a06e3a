import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

type FadeInViewProps = ViewProps & {
  /** Position in a staggered sequence. */
  index?: number;
};

const STAGGER_MS = 50;

const FADE_IN_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 12 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} as const;

export function FadeInView({ index = 0, style, ...viewProps }: FadeInViewProps) {
  const isMotionReduced = useReducedMotion();
  const animation = { ...FADE_IN_ANIMATION, animationDelay: index * STAGGER_MS };
  return <Animated.View {...viewProps} style={[style, !isMotionReduced && animation]} />;
}
