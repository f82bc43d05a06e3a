import type { Icon } from 'phosphor-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { PressableScale, type PressableScaleProps } from './PressableScale';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

type ButtonProps = Omit<PressableScaleProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: Icon;
  /** A 44 pt button for a bar of fixed height. */
  isCompact?: boolean;
  isLoading?: boolean;
};

const CONTENT_COLORS: Record<ButtonVariant, string> = {
  primary: colors.onAccent,
  secondary: colors.text,
  destructive: colors.danger,
  plain: colors.text,
};

export function Button({
  label,
  variant = 'primary',
  icon: IconComponent,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...pressableProps
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...pressableProps}
    >
      {IconComponent && !isLoading && <IconComponent size={20} color={color} weight="bold" />}
      <AppText
        variant="bodyStrong"
        color={color}
        style={[styles.label, isLoading && styles.hidden]}
        {...(isCompact && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
      >
        {label}
      </AppText>
      {isLoading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const outlined = {
  backgroundColor: colors.surfaceRaised,
  borderColor: colors.border,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: 0 },
  primary: { backgroundColor: colors.accent },
  secondary: outlined,
  destructive: outlined,
  plain: { backgroundColor: 'transparent' },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
  hidden: { opacity: 0 },
});
