import { useEffect } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, fonts, radius, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { MAX_CAPTION_LENGTH } from '@/src/features/card/caption';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

type CaptionFieldProps = { editor: CardEditorModel; onClose: () => void };

/** The card shows the caption as it is typed. The whole entry is one undo step. */
export function CaptionField({ editor, onClose }: CaptionFieldProps) {
  const { caption } = editor.state.layout;

  const finishEntry = () => {
    editor.endPreview();
    onClose();
  };

  useEffect(() => {
    // On Android the back gesture hides the keyboard but leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Caption
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {`${caption.length} / ${MAX_CAPTION_LENGTH}`}
        </AppText>
      </View>
      <View style={styles.row}>
        <TextInput
          autoFocus
          aria-label="Caption"
          value={caption}
          maxLength={MAX_CAPTION_LENGTH}
          placeholder="Sunday long run"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onChangeText={(text) => editor.previewEdit({ type: 'setCaption', caption: text })}
          onSubmitEditing={finishEntry}
          onBlur={finishEntry}
          style={styles.input}
        />
        <Button isCompact variant="secondary" label="Done" onPress={finishEntry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.accent,
    outlineWidth: 0,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
  },
});
