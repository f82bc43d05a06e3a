import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import { useSavedTemplateActions } from '@/src/hooks/editor/useSavedTemplateActions';

import { TemplatePreview } from './TemplatePreview';
import { TemplateTile, TILE_PICTURE_HEIGHT } from './TemplateTile';

/** The runner's own templates, followed by the tile that adds the current card to them. */
export function SavedTemplates({ editor }: { editor: CardEditorModel }) {
  const { templates, keepTemplate, deleteTemplate } = useSavedTemplateActions(editor);

  return (
    <>
      {templates.map(({ id, template }, index) => {
        const name = `Mine ${index + 1}`;
        return (
          <View key={id} style={styles.saved}>
            <TemplatePreview
              editor={editor}
              name={name}
              edit={{ type: 'applyCustomTemplate', template }}
            />
            <PressableScale
              aria-label={`Delete ${name}`}
              onPress={() => deleteTemplate(id, name)}
              style={styles.delete}
            >
              <TrashIcon size={18} color={colors.textSecondary} weight="bold" />
            </PressableScale>
          </View>
        );
      })}
      <TemplateTile name="Keep as mine" label="Keep as my template" onPress={keepTemplate}>
        <View style={styles.add}>
          <PlusIcon size={sizes.icon} color={colors.accent} weight="bold" />
        </View>
      </TemplateTile>
    </>
  );
}

const styles = StyleSheet.create({
  saved: { flexDirection: 'row' },
  delete: {
    width: sizes.touchTarget,
    height: TILE_PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
  add: {
    width: 0.75 * TILE_PICTURE_HEIGHT,
    height: TILE_PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
});
