import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { getStoryAreas } from '@/src/features/card/cardScene';
import type { CardFormat } from '@/src/types/card';

type StoryGuidesProps = { format: CardFormat; pointSize: number; lineWidth: number };

/** Marks the areas of a 9:16 card that a story's controls cover. */
export function StoryGuides({ format, pointSize, lineWidth }: StoryGuidesProps) {
  return getStoryAreas(format).map(({ y, height }) => (
    <View
      key={y}
      aria-hidden
      testID="story-guide"
      style={[
        styles.area,
        { top: y * pointSize, height: height * pointSize, borderWidth: lineWidth },
      ]}
    >
      <AppText variant="label" color={colors.text} allowFontScaling={false} style={styles.label}>
        Covered in stories
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: 'rgba(255, 255, 255, 0.45)',
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
    pointerEvents: 'none',
  },
  label: { fontSize: 15, lineHeight: 20 },
});
