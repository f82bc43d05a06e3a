import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';

const TONES = {
  success: { Icon: CheckCircleIcon, color: colors.accent },
  info: { Icon: InfoIcon, color: colors.text },
  error: { Icon: WarningIcon, color: colors.warning },
};

export type ToastTone = keyof typeof TONES;

const HEADER_CLEARANCE = sizes.touchTarget + spacing.xxl;

export function ToastMessage({ message, tone }: { message: string; tone: ToastTone }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { Icon, color } = TONES[tone];
  // The toast library wraps this in React Native's SafeAreaView, which has no effect on Android.
  const topInset = Platform.OS === 'android' ? insets.top : 0;

  return (
    <FadeInView
      role="status"
      style={[
        styles.toast,
        { marginTop: topInset + HEADER_CLEARANCE, maxWidth: width - 2 * spacing.xl },
      ]}
    >
      <View>
        <Icon size={sizes.icon} color={color} weight="fill" />
      </View>
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
