import { Text, type TextProps } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, fonts, typography } from '@/constants/theme';

export type TextVariant = keyof typeof typography;

type AppTextProps = TextProps & { variant?: TextVariant; color?: string };

const MAX_FONT_SCALE = 2;

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const variantStyle = typography[variant];
  const defaultColor = variant === 'label' ? colors.textSecondary : colors.text;
  const isDisplayType = variantStyle.fontFamily === fonts.heading;

  return (
    <Text
      maxFontSizeMultiplier={isDisplayType ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[variantStyle, { color: color ?? defaultColor }, style]}
    />
  );
}
