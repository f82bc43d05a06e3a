import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { Screen } from '@/src/components/layout/Screen';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { RootNavigation } from '@/src/types/navigation';

/** Scrolling content above `actions` and the link to the privacy statement. */
export function OnboardingLayout({ actions, children }: PropsWithChildren<{ actions: ReactNode }>) {
  const navigation = useNavigation<RootNavigation>();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View style={styles.actions}>{actions}</View>
        <PressableScale onPress={() => navigation.navigate('Privacy')} style={styles.link}>
          <AppText
            variant="captionStrong"
            color={colors.textSecondary}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            Privacy statement
          </AppText>
        </PressableScale>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  actions: { gap: spacing.sm },
  link: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
