import type { Icon } from 'phosphor-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconTile } from '@/src/components/ui/IconTile';

export type SettingsRowProps = {
  icon: Icon;
  iconColor?: string;
  title: string;
  description?: string;
};

/** `children` are shown at the end of the row. */
export function SettingsRow({
  icon,
  iconColor,
  title,
  description,
  children,
}: PropsWithChildren<SettingsRowProps>) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={iconColor} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description && (
          <AppText variant="caption" color={colors.textSecondary}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
