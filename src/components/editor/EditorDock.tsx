import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/constants/theme';

type EditorDockProps = PropsWithChildren<{ isAboveKeyboard?: boolean }>;

/** The surface below the card. It is in the layout flow, so it never covers the photo. */
export function EditorDock({ isAboveKeyboard = false, children }: EditorDockProps) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = isAboveKeyboard ? spacing.md : Math.max(bottom, spacing.xs);
  return (
    <View testID="editor-dock" style={[styles.dock, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
