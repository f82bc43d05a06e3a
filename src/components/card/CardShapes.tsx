import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { BlockDrawing } from '@/src/features/card/blocks/blockDrawing';
import type { BlockStyle } from '@/src/types/settings';

type CardShapesProps = { drawing: BlockDrawing; blockStyle: BlockStyle; pointSize: number };

export function CardShapes({ drawing, blockStyle, pointSize }: CardShapesProps) {
  // react-native-svg truncates a fractional size, which would shift and shrink the shapes.
  const width = Math.ceil(drawing.size.width * pointSize);
  const height = Math.ceil(drawing.size.height * pointSize);
  const paints = {
    text: { color: blockStyle.textColor, opacity: 1 },
    background: { color: blockStyle.bgColor, opacity: blockStyle.bgOpacity },
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} viewBox={`0 0 ${width / pointSize} ${height / pointSize}`}>
        {drawing.shapes.map(({ path, paint, strokeWidth, opacity = 1 }, index) => (
          <Path
            key={index}
            d={path}
            fill={strokeWidth ? 'none' : paints[paint].color}
            fillOpacity={opacity * paints[paint].opacity}
            stroke={strokeWidth ? paints[paint].color : 'none'}
            strokeOpacity={opacity * paints[paint].opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
