import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';

import { useCardEditor, type CardEditorSource } from '@/src/hooks/editor/useCardEditor';
import { useDraftSync } from '@/src/hooks/editor/useDraftSync';
import { useEditorExport } from '@/src/hooks/editor/useEditorExport';
import { useLeaveConfirmation } from '@/src/hooks/editor/useLeaveConfirmation';
import type { EditorPanel } from '@/src/types/editor';
import type { RootNavigation } from '@/src/types/navigation';

import { AlignPanel } from './AlignPanel';
import { BlocksPanel } from './BlocksPanel';
import { CaptionField } from './CaptionField';
import { EditorDock } from './EditorDock';
import { EditorHeader } from './EditorHeader';
import { EditorStage } from './EditorStage';
import { EditorToolbar } from './EditorToolbar';
import { LayoutPanel } from './LayoutPanel';
import { PhotoPanel } from './PhotoPanel';
import { StickerSheet } from './StickerSheet';
import { StylePanel } from './StylePanel';

/** In a shorter window the editor opens without a panel, which would shrink the card. */
const MIN_HEIGHT_FOR_INITIAL_PANEL = 700;

export function CardEditor(source: CardEditorSource) {
  const { workoutId } = source.params;
  const navigation = useNavigation<RootNavigation>();
  const hasRoomForPanel = useWindowDimensions().height >= MIN_HEIGHT_FOR_INITIAL_PANEL;
  const [openPanel, setOpenPanel] = useState<EditorPanel | null>(hasRoomForPanel ? 'layout' : null);
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const [isStickerOpen, setIsStickerOpen] = useState(false);

  const editor = useCardEditor(source);
  // Typed text is stored at once; a slider's value is stored when the drag ends.
  const draftSync = useDraftSync(
    source.params,
    editor.state,
    editor.isPreviewing && !isEditingCaption,
  );
  const { exportImage, isExporting, exportView } = useEditorExport(
    editor.card,
    draftSync.markSaved,
  );
  useLeaveConfirmation(draftSync, isExporting);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.editor}>
      <EditorHeader
        editor={editor}
        isExporting={isExporting}
        onShowDetails={() => navigation.navigate('WorkoutDetail', { workoutId })}
        onShare={() => exportImage('photo', 'share')}
        onSave={() => exportImage('photo', 'save')}
      />
      <EditorStage
        editor={editor}
        isFraming={openPanel === 'photo'}
        onOpenStyle={() => setOpenPanel('style')}
      />
      {isEditingCaption ? (
        <EditorDock isAboveKeyboard>
          <CaptionField editor={editor} onClose={() => setIsEditingCaption(false)} />
        </EditorDock>
      ) : (
        <EditorDock>
          {openPanel === 'layout' && (
            <LayoutPanel editor={editor} onOpenSticker={() => setIsStickerOpen(true)} />
          )}
          {openPanel === 'align' && <AlignPanel editor={editor} />}
          {openPanel === 'style' && <StylePanel editor={editor} />}
          {openPanel === 'blocks' && (
            <BlocksPanel editor={editor} onEditCaption={() => setIsEditingCaption(true)} />
          )}
          {openPanel === 'photo' && <PhotoPanel editor={editor} workoutId={workoutId} />}
          <EditorToolbar openPanel={openPanel} onChange={setOpenPanel} />
        </EditorDock>
      )}
      {isStickerOpen && (
        <StickerSheet
          blocks={editor.visibleBlocks}
          scene={editor.scene}
          onDismiss={() => setIsStickerOpen(false)}
          onExport={(action) => {
            setIsStickerOpen(false);
            void exportImage('sticker', action);
          }}
        />
      )}
      {exportView}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
