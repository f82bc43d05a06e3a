import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowUUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUUpRight';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { BackButton } from '@/src/components/layout/BackButton';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

type EditorHeaderProps = {
  editor: CardEditorModel;
  isExporting: boolean;
  onShowDetails: () => void;
  onShare: () => void;
  onSave: () => void;
};

/** Below this window width, six 44 pt controls fit only with smaller gaps. */
const MIN_REGULAR_WIDTH = 375;

export function EditorHeader({
  editor,
  isExporting,
  onShowDetails,
  onShare,
  onSave,
}: EditorHeaderProps) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      <View style={styles.back}>
        <BackButton />
      </View>
      <IconButton
        icon={ArrowUUpLeftIcon}
        label="Undo"
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon={ArrowUUpRightIcon}
        label="Redo"
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
      <IconButton icon={InfoIcon} label="Workout details" onPress={onShowDetails} />
      <IconButton icon={ExportIcon} label="Share" onPress={onShare} />
      <Button
        isCompact
        label="Save"
        isLoading={isExporting}
        onPress={onSave}
        style={isNarrow && styles.narrowSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  narrowHeader: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  back: { flexGrow: 1 },
  narrowSave: { minWidth: 64, paddingHorizontal: spacing.xs },
});
