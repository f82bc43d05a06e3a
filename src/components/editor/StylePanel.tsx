import { StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, sizes } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { useSettings } from '@/src/contexts/settingsContext';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

import { BlockStyleControls } from './BlockStyleControls';
import { PanelFrame } from './PanelFrame';
import { PanelHint } from './PanelHint';

/** Styles the selection, or every visible block while nothing is selected. */
export function StylePanel({ editor }: { editor: CardEditorModel }) {
  const { defaultStyle } = useSettings().settings;
  const { selectedBlocks, visibleBlocks, commitEdit, previewEdit } = editor;
  const hasSelection = selectedBlocks.length > 0;
  const targets = hasSelection ? selectedBlocks : visibleBlocks;
  const blockIds = targets.map(({ id }) => id);

  return (
    <PanelFrame>
      <BlockStyleControls
        style={targets.at(0) ?? defaultStyle}
        onPreview={(changes) => previewEdit({ type: 'styleBlocks', blockIds, changes })}
        onChange={(changes) => commitEdit({ type: 'styleBlocks', blockIds, changes })}
        action={
          hasSelection ? (
            <PressableScale
              onPress={() => commitEdit({ type: 'applyStyleToVisible', source: selectedBlocks[0] })}
              style={styles.action}
            >
              <AppText
                variant="captionStrong"
                color={colors.accent}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.actionLabel}
              >
                Apply to all visible
              </AppText>
            </PressableScale>
          ) : (
            <PanelHint>Styling all blocks</PanelHint>
          )
        }
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textAlign: 'right' },
});
