import { autoArrange } from '@/src/features/card/autoArrange';
import { clampBlock, getBlockFrame, moveBlock } from '@/src/features/card/blockGeometry';
import { revealBlock } from '@/src/features/card/cardLayout';
import { getVisibleBlocks } from '@/src/features/card/cardMetrics';
import { createCardScene } from '@/src/features/card/cardScene';
import { resizeLayout } from '@/src/features/card/resizeLayout';
import { applyTemplate } from '@/src/features/card/templates/applyTemplate';
import { applyCustomTemplate } from '@/src/features/card/templates/customTemplate';
import type { CardBlock, CardContent, CardLayout, CardScene } from '@/src/types/card';
import type { CardEdit, EditorState } from '@/src/types/editor';

import { alignBlocks, findBlocks, getBlockStyle, placeBlocks, updateBlocks } from './blockEdits';
import { getPlacement, scaleGroup, translateGroup } from './placements';

function toggleBlock(blocks: CardBlock[], blockId: string, scene: CardScene): CardBlock[] {
  return blocks.some(({ id, visible }) => id === blockId && visible)
    ? updateBlocks(blocks, [blockId], (block) => ({ ...block, visible: false }))
    : revealBlock(blocks, blockId, scene);
}

/** The caption block appears with the first character and disappears with the last. */
function setCaption(layout: CardLayout, caption: string, scene: CardScene): CardLayout {
  const captionScene = { ...scene, caption };
  const hasText = caption.trim() !== '';
  const captionBlock = layout.blocks.find(({ metric }) => metric === 'caption');
  if (!captionBlock) return layout;

  const blocks =
    hasText && !captionBlock.visible
      ? revealBlock(layout.blocks, captionBlock.id, captionScene)
      : updateBlocks(layout.blocks, [captionBlock.id], (block) =>
          hasText ? clampBlock(block, captionScene) : { ...block, visible: false },
        );
  return { ...layout, caption, blocks };
}

function editLayout({ layout, photo }: EditorState, edit: CardEdit, content: CardContent) {
  const { blocks, format } = layout;
  const scene = createCardScene(layout, content, photo);
  const withBlocks = (nextBlocks: CardBlock[]): CardLayout => ({ ...layout, blocks: nextBlocks });
  const getPlacements = (blockIds: string[]) =>
    findBlocks(blocks, blockIds).map((block) => getPlacement(block, scene));

  switch (edit.type) {
    case 'placeBlocks':
      return withBlocks(placeBlocks(blocks, edit.placements, scene));
    case 'moveBlocks': {
      const moved = translateGroup(getPlacements(edit.blockIds), edit.offset, scene.size);
      return withBlocks(placeBlocks(blocks, moved, scene));
    }
    case 'scaleBlocks': {
      const placements = getPlacements(edit.blockIds);
      const scaled = scaleGroup(placements, edit.scale / placements[0].scale, scene.size);
      return withBlocks(placeBlocks(blocks, scaled, scene));
    }
    case 'alignBlocks':
      return withBlocks(alignBlocks(blocks, edit.blockIds, edit.edge, scene));
    case 'alignText':
      return withBlocks(
        updateBlocks(blocks, edit.blockIds, (block) =>
          moveBlock({ ...block, align: edit.align }, getBlockFrame(block, scene), scene),
        ),
      );
    case 'styleBlocks':
      return withBlocks(
        updateBlocks(blocks, edit.blockIds, (block) => ({ ...block, ...edit.changes })),
      );
    case 'applyStyleToVisible': {
      const visibleIds = getVisibleBlocks(blocks, scene).map(({ id }) => id);
      const style = getBlockStyle(edit.source);
      return withBlocks(updateBlocks(blocks, visibleIds, (block) => ({ ...block, ...style })));
    }
    case 'toggleBlock':
      return withBlocks(toggleBlock(blocks, edit.blockId, scene));
    case 'setCaption':
      return setCaption(layout, edit.caption, scene);
    case 'autoArrange':
      return withBlocks(autoArrange(blocks, scene));
    case 'applyTemplate':
      return applyTemplate(edit.template, layout, scene);
    case 'applyCustomTemplate':
      return applyCustomTemplate(edit.template, layout, scene);
    case 'setFormat':
      return edit.format === format
        ? layout
        : resizeLayout(layout, content, { from: photo, to: photo, format: edit.format });
    case 'setPhoto':
      return resizeLayout(layout, content, { from: photo, to: edit.photo, format });
    case 'setCrop':
      return { ...layout, crop: edit.crop };
    case 'setDimming':
      return { ...layout, dimming: edit.dimming };
  }
}

/** Every edit leaves the visible blocks inside the card. */
export function applyEdit(state: EditorState, edit: CardEdit, content: CardContent): EditorState {
  return {
    photo: edit.type === 'setPhoto' ? edit.photo : state.photo,
    layout: editLayout(state, edit, content),
  };
}
