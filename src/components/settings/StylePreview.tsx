import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { SampleCard } from '@/src/components/card/SampleCard';
import { SAMPLE_PICTURE_SIZE } from '@/src/features/card/sample/samplePicture';
import type { Size } from '@/src/types/geometry';
import type { BlockStyle } from '@/src/types/settings';

const CARD_ASPECT_RATIO = SAMPLE_PICTURE_SIZE.width / SAMPLE_PICTURE_SIZE.height;

/** A sample card, as large as the remaining space allows. */
export function StylePreview({ blockStyle }: { blockStyle: BlockStyle }) {
  const [area, setArea] = useState<Size | null>(null);

  return (
    <View
      testID="style-preview"
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      style={styles.area}
    >
      {area && (
        <SampleCard
          width={Math.min(area.width, area.height * CARD_ASPECT_RATIO)}
          blockStyle={blockStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.lg,
  },
});
