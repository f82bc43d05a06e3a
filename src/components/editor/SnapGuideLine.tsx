import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import type { SnapGuides } from '@/src/types/editor';

import { LINE_SHADOW } from './stageStyles';

type SnapGuideLineProps = {
  axis: keyof SnapGuides;
  guides: SharedValue<SnapGuides>;
  pointSize: number;
  lineWidth: number;
};

export function SnapGuideLine({ axis, guides, pointSize, lineWidth }: SnapGuideLineProps) {
  const positionStyle = useAnimatedStyle(() => {
    const position = guides.get()[axis];
    const offset = (position ?? 0) * pointSize - lineWidth / 2;
    return {
      opacity: position === null ? 0 : 1,
      transform: [axis === 'x' ? { translateX: offset } : { translateY: offset }],
    };
  });
  const size =
    axis === 'x'
      ? ({ width: lineWidth, height: '100%' } as const)
      : ({ width: '100%', height: lineWidth } as const);

  return <Animated.View testID={`snap-guide-${axis}`} style={[styles.line, size, positionStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    backgroundColor: colors.accent,
    boxShadow: LINE_SHADOW,
    pointerEvents: 'none',
  },
});
