import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { NumberedSteps } from '@/src/components/onboarding/NumberedSteps';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Surface } from '@/src/components/ui/Surface';
import { useServices } from '@/src/contexts/servicesContext';
import { HEALTH_STORE_NAMES } from '@/src/features/health/accessInstructions';
import { useHealthConnection } from '@/src/hooks/useHealthConnection';
import { useSystemSettingsLinks } from '@/src/hooks/useSystemSettingsLinks';

type MissingRunsHelpProps = { title: string; message: string; steps: string[] };

/** Explains a permission whose absence looks like an empty period. */
export function MissingRunsHelp({ title, message, steps }: MissingRunsHelpProps) {
  const { health } = useServices();
  const { openHealthSettings } = useSystemSettingsLinks();
  const { isRequesting, requestAccess } = useHealthConnection();

  return (
    <Surface style={styles.help}>
      <View style={styles.introduction}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      <NumberedSteps steps={steps} />
      <View style={styles.actions}>
        <Button label={`Open ${HEALTH_STORE_NAMES[health.kind]}`} onPress={openHealthSettings} />
        <Button
          label="Retry"
          variant="secondary"
          isLoading={isRequesting}
          onPress={requestAccess}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  help: { gap: spacing.lg },
  introduction: { gap: spacing.xs },
  actions: { gap: spacing.sm },
});
