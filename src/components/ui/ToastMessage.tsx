import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';

const TONES = {
  success: { Icon: CheckCircleIcon, color: colors.accent },
  info: { Icon: InfoIcon, color: colors.textSecondary },
  error: { Icon: WarningIcon, color: colors.warning },
};

export type ToastTone = keyof typeof TONES;

export function ToastMessage({ message, tone }: { message: string; tone: ToastTone }) {
  const { Icon, color } = TONES[tone];

  return (
    <FadeInView role="status" style={[styles.toast, { borderColor: color }]}>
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
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
