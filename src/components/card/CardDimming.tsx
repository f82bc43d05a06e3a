import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { CardLayout } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';

type CardDimmingProps = { layout: Pick<CardLayout, 'dimming' | 'dimmingArea'>; size: Size };

const GRADIENT_VECTORS = {
  bottom: { x1: 0, y1: 1, x2: 0, y2: 0.2 },
  left: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

/** Opacities at equal steps along the gradient. They ease out, so that it has no visible edge. */
const GRADIENT_OPACITIES = [1, 0.96, 0.86, 0.7, 0.5, 0.3, 0.14, 0.04, 0];

/** The gradient is an SVG, because an iOS capture can omit a native gradient layer. */
export function CardDimming({ layout: { dimming, dimmingArea }, size }: CardDimmingProps) {
  const gradientId = useId();
  if (dimming === 0) return null;
  if (dimmingArea === 'full') {
    return <View style={[styles.layer, { backgroundColor: `rgba(0, 0, 0, ${dimming})` }]} />;
  }

  // react-native-svg truncates a fractional size, which would leave an undimmed edge.
  const svgSize = { width: Math.ceil(size.width), height: Math.ceil(size.height) };
  return (
    <View style={styles.layer}>
      <Svg {...svgSize}>
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[dimmingArea]}>
            {GRADIENT_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (GRADIENT_OPACITIES.length - 1)}
                stopColor="#000000"
                stopOpacity={opacity * dimming}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...svgSize} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
