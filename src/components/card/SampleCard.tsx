import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useSettings } from '@/src/contexts/settingsContext';
import { createInitialLayout } from '@/src/features/card/cardLayout';
import { createCardScene } from '@/src/features/card/cardScene';
import { createSampleContent } from '@/src/features/card/sample/sampleContent';
import { SAMPLE_PICTURE_SIZE } from '@/src/features/card/sample/samplePicture';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';
import type { BlockStyle } from '@/src/types/settings';

import { CardBlockLayer } from './CardBlockLayer';
import { SamplePicture } from './SamplePicture';

type SampleCardProps = { width: number; blockStyle?: BlockStyle };

/** An illustration of a card, 4/3 as high as it is wide. */
export function SampleCard({ width, blockStyle = DEFAULT_BLOCK_STYLE }: SampleCardProps) {
  const content = createSampleContent(useSettings().settings.unit);
  const layout = createInitialLayout(content, SAMPLE_PICTURE_SIZE, DEFAULT_BLOCK_STYLE, () => '');
  const scene = createCardScene(layout, content, SAMPLE_PICTURE_SIZE);
  const blocks = layout.blocks.map((block) => ({ ...block, ...blockStyle }));
  const pointSize = width / scene.size.width;

  return (
    <View
      accessible
      role="img"
      aria-label="Example of a run card"
      style={[styles.card, { width, height: scene.size.height * pointSize }]}
    >
      <SamplePicture />
      <CardBlockLayer blocks={blocks} scene={scene} pointSize={pointSize} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.card, overflow: 'hidden' } });
