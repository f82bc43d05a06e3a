import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { colors, radius, sizes } from '@/constants/theme';

import { PressableScale, type PressableScaleProps } from './PressableScale';

type IconButtonProps = Omit<PressableScaleProps, 'children'> & {
  icon: Icon;
  /** The accessibility label. */
  label: string;
  variant?: 'outlined' | 'plain';
};

export function IconButton({
  icon: IconComponent,
  label,
  variant = 'outlined',
  style,
  ...pressableProps
}: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...pressableProps}
    >
      <IconComponent size={20} color={colors.text} weight="bold" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, borderWidth: 1 },
});
