import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import type { ChartGeometry } from '@/src/features/charts/chartGeometry';
import type { Size } from '@/src/types/geometry';

type ChartPlotProps = { geometry: ChartGeometry; size: Size; color: string };

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 20;
const STROKE_WIDTH = 2;

/** Occupies `size`. The axis labels extend beyond it, to the left and below. */
export function ChartPlot({ geometry, size, color }: ChartPlotProps) {
  const gradientId = `area-${color.slice(1)}`;
  const labels = [
    ...geometry.yTicks.map(({ position, label }) => ({
      label,
      style: [styles.yLabel, { top: position - LABEL_HEIGHT / 2 }],
    })),
    ...geometry.xTicks.map(({ position, label }, index) => ({
      label,
      style: index === 0 ? styles.xLabel : [styles.xLabel, styles.centered, { left: position }],
    })),
  ];

  return (
    <View aria-hidden style={size}>
      <View style={styles.canvas}>
        <Svg
          width={size.width}
          height={size.height + 2 * STROKE_WIDTH}
          viewBox={`0 ${-STROKE_WIDTH} ${size.width} ${size.height + 2 * STROKE_WIDTH}`}
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.32} />
              <Stop offset="1" stopColor={color} stopOpacity={0.04} />
            </LinearGradient>
          </Defs>
          {geometry.yTicks.map(({ position }) => (
            <Line
              key={position}
              x2={size.width}
              y1={position}
              y2={position}
              stroke={colors.border}
            />
          ))}
          <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={geometry.linePath}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {labels.map(({ label, style }, index) => (
        <View key={index} style={[styles.label, style]}>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.labelText}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { marginVertical: -STROKE_WIDTH },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  labelText: { fontSize: 11, lineHeight: 15 },
  yLabel: { left: -LABEL_WIDTH - spacing.sm, alignItems: 'flex-end' },
  xLabel: { bottom: -LABEL_HEIGHT - spacing.xs },
  centered: { marginLeft: -LABEL_WIDTH / 2, alignItems: 'center' },
});
