import { CardView } from '@/src/components/card/CardView';
import { applyEdit } from '@/src/features/editor/applyEdit';
import { areStatesEqual } from '@/src/features/editor/history';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import type { CardEdit } from '@/src/types/editor';

import { TemplateTile, TILE_PICTURE_HEIGHT } from './TemplateTile';

type TemplatePreviewProps = { editor: CardEditorModel; name: string; edit: CardEdit };

const MAX_TILE_ASPECT_RATIO = 4 / 3;

/** Shows the card that `edit` would produce, and applies it on a tap. */
export function TemplatePreview({ editor, name, edit }: TemplatePreviewProps) {
  const { state, card, scene } = editor;
  const result = applyEdit(state, edit, card.content);

  return (
    <TemplateTile
      name={name}
      label={`${name} template`}
      isSelected={areStatesEqual(result, state)}
      onPress={() => editor.commitEdit(edit)}
    >
      <CardView
        card={{ ...card, ...result }}
        width={
          TILE_PICTURE_HEIGHT *
          Math.min(scene.size.width / scene.size.height, MAX_TILE_ASPECT_RATIO)
        }
      />
    </TemplateTile>
  );
}
