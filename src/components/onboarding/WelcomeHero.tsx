import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { SampleCard } from '@/src/components/card/SampleCard';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { SAMPLE_PICTURE_SIZE } from '@/src/features/card/sample/samplePicture';
import { clamp } from '@/src/utils/clamp';

/** The height of everything else on the screen, safe areas included, at the default text size. */
const OTHER_CONTENT_HEIGHT = 530;
const CARD_ASPECT_RATIO = SAMPLE_PICTURE_SIZE.width / SAMPLE_PICTURE_SIZE.height;
const MIN_CARD_WIDTH = 132;
const MAX_CARD_WIDTH = 280;

export function WelcomeHero() {
  const { height } = useWindowDimensions();
  const fittingWidth = (height - OTHER_CONTENT_HEIGHT) * CARD_ASPECT_RATIO;

  return (
    <FadeInView style={styles.hero}>
      <View style={styles.tilted}>
        <SampleCard width={clamp(fittingWidth, MIN_CARD_WIDTH, MAX_CARD_WIDTH)} />
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: spacing.sm },
  tilted: { transform: [{ rotate: '-4deg' }] },
});
