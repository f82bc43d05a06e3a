import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Surface } from '@/src/components/ui/Surface';
import { describeHealthError } from '@/src/features/health/healthError';

type RefreshErrorNoticeProps = { error: unknown; isRetrying: boolean; onRetry: () => void };

export function RefreshErrorNotice({ error, isRetrying, onRetry }: RefreshErrorNoticeProps) {
  return (
    <Surface style={styles.notice}>
      <View role="alert" style={styles.text}>
        <AppText variant="captionStrong" color={colors.warning}>
          Runs could not be refreshed
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {describeHealthError(error)}
        </AppText>
      </View>
      <Button
        label="Retry"
        variant="secondary"
        isCompact
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
