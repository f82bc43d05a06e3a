import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import type { ExportAction } from '@/src/hooks/useCardExport';
import type { CardBlock, CardScene } from '@/src/types/card';

import { StickerPreview } from './StickerPreview';

type StickerSheetProps = {
  blocks: CardBlock[];
  scene: CardScene;
  onExport: (action: ExportAction) => void;
  onDismiss: () => void;
};

export function StickerSheet({ blocks, scene, onExport, onDismiss }: StickerSheetProps) {
  return (
    <BottomSheet title="Sticker" onDismiss={onDismiss}>
      <AppText color={colors.textSecondary}>
        Your blocks without the photo, to paste over a story or a video.
      </AppText>
      <StickerPreview blocks={blocks} scene={scene} />
      <View style={styles.actions}>
        <Button
          label="Copy sticker"
          icon={CopyIcon}
          onPress={() => onExport('copy')}
          style={styles.mainAction}
        />
        <Button
          variant="secondary"
          label="Save"
          aria-label="Save sticker"
          icon={DownloadSimpleIcon}
          onPress={() => onExport('save')}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label="Share"
          aria-label="Share sticker"
          icon={ExportIcon}
          onPress={() => onExport('share')}
          style={styles.action}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { width: '100%' },
  action: { flexGrow: 1 },
});
