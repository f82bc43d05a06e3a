import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonVariant } from './Button';

export type DialogOptions<Value extends string> = {
  title: string;
  message?: string;
  actions: { value: Value; label: string; variant?: ButtonVariant; icon?: Icon }[];
  dismissLabel?: string;
};

type DialogSheetProps = DialogOptions<string> & { onClose: (value: string | null) => void };

export function DialogSheet({
  title,
  message,
  actions,
  dismissLabel = 'Cancel',
  onClose,
}: DialogSheetProps) {
  return (
    <BottomSheet title={title} onDismiss={() => onClose(null)}>
      {message && <AppText color={colors.textSecondary}>{message}</AppText>}
      <View style={styles.actions}>
        {actions.map(({ value, variant = 'secondary', ...buttonProps }) => (
          <Button key={value} variant={variant} onPress={() => onClose(value)} {...buttonProps} />
        ))}
        <Button
          label={dismissLabel}
          variant={actions.length > 0 ? 'plain' : 'secondary'}
          onPress={() => onClose(null)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, marginTop: spacing.sm } });
