import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import { StickerIcon } from 'phosphor-react-native/src/icons/Sticker';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

import { PanelActionTile } from './PanelActionTile';
import { PanelFrame } from './PanelFrame';
import { SavedTemplates } from './SavedTemplates';
import { TemplatePreview } from './TemplatePreview';

type LayoutPanelProps = { editor: CardEditorModel; onOpenSticker: () => void };

export function LayoutPanel({ editor, onOpenSticker }: LayoutPanelProps) {
  return (
    <PanelFrame>
      <View style={styles.row}>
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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.templates}
        >
          {CARD_TEMPLATES.map((template) => (
            <TemplatePreview
              key={template.id}
              editor={editor}
              name={template.name}
              edit={{ type: 'applyTemplate', template }}
            />
          ))}
          <SavedTemplates editor={editor} />
        </ScrollView>
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  actions: { gap: spacing.sm, paddingBottom: spacing.sm },
  scroll: { marginRight: -spacing.screen },
  templates: { gap: spacing.xs, paddingRight: spacing.screen },
});
