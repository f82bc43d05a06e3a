import { Overlay } from '@gluestack-ui/overlay';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';

type BottomSheetProps = PropsWithChildren<{ title: string; onDismiss: () => void }>;

/**
 * A modal sheet, open while mounted. On iOS it is a portal rather than a native modal, so that an
 * action can present the photo picker or the share sheet without waiting for a dismissal.
 * `children` can read the services and the query client, but no other context.
 */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();

  return (
    <Overlay isOpen useRNModalOnAndroid onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        aria-modal
        role="dialog"
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <FadeInView style={styles.sheet}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <AppText variant="numeral" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </FadeInView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xl },
});
