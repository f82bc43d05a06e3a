import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { StickerIcon } from 'phosphor-react-native/src/icons/Sticker';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

import { PanelActionTile } from './PanelActionTile';
import { PanelFrame } from './PanelFrame';
import { PanelScrollRow } from './PanelScrollRow';
import { SavedTemplates } from './SavedTemplates';
import { TemplatePreview } from './TemplatePreview';

type LayoutPanelProps = { editor: CardEditorModel; onOpenSticker: () => void };

export function LayoutPanel({ editor, onOpenSticker }: LayoutPanelProps) {
  return (
    <PanelFrame>
      <PanelScrollRow>
        <View style={styles.actions}>
          <PanelActionTile
            label="Auto-arrange"
            icon={MagicWandIcon}
            onPress={() => editor.commitEdit({ type: 'autoArrange' })}
          />
          <PanelActionTile
            label="Sticker"
            icon={StickerIcon}
            disabled={editor.visibleBlocks.length === 0}
            onPress={onOpenSticker}
          />
        </View>
        {CARD_TEMPLATES.map((template) => (
          <TemplatePreview
            key={template.id}
            editor={editor}
            name={template.name}
            edit={{ type: 'applyTemplate', template }}
          />
        ))}
        <SavedTemplates editor={editor} />
      </PanelScrollRow>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, paddingBottom: spacing.xs } });
