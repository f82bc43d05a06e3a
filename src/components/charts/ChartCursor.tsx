import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { Point } from '@/src/types/geometry';

const DOT_SIZE = 12;

/** A vertical line through `point`, over the full height of its parent. */
export function ChartCursor({ point, color }: { point: Point; color: string }) {
  return (
    <View style={[styles.line, { left: point.x }]}>
      <View style={[styles.dot, { top: point.y, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
  },
});
