import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createSamplePicture, SAMPLE_PICTURE_SIZE } from '@/src/features/card/sample/samplePicture';

export function SamplePicture() {
  const idPrefix = useId();
  const layers = createSamplePicture();
  const { width, height } = SAMPLE_PICTURE_SIZE;

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Defs>
          {layers.map(({ colors, top, bottom }, index) => (
            <LinearGradient
              key={index}
              id={`${idPrefix}${index}`}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={top}
              y2={bottom}
            >
              {colors.map((color, stopIndex) => (
                <Stop key={color} offset={stopIndex / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
        </Defs>
        {layers.map(({ path }, index) => (
          <Path key={index} d={path} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
