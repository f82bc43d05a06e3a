import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { HeartBreakIcon } from 'phosphor-react-native/src/icons/HeartBreak';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { IconTile } from '@/src/components/ui/IconTile';
import { Surface } from '@/src/components/ui/Surface';
import { useServices } from '@/src/contexts/servicesContext';
import {
  getAccessInstructions,
  type AccessProblem,
} from '@/src/features/health/accessInstructions';
import { useSystemSettingsLinks } from '@/src/hooks/useSystemSettingsLinks';

import { NumberedSteps } from './NumberedSteps';
import { OnboardingLayout } from './OnboardingLayout';

type AccessHelpProps = { problem: AccessProblem; isRetrying: boolean; onRetry: () => void };

const ICONS = {
  denied: LockSimpleIcon,
  unavailable: HeartBreakIcon,
  updateRequired: DownloadSimpleIcon,
  failed: WarningIcon,
};

export function AccessHelp({ problem, isRetrying, onRetry }: AccessHelpProps) {
  const { health } = useServices();
  const { openHealthSettings } = useSystemSettingsLinks();
  const { title, message, steps, settingsLabel } = getAccessInstructions(problem, health.kind);

  const actions = (
    <>
      {settingsLabel && <Button label={settingsLabel} onPress={openHealthSettings} />}
      <Button
        label="Retry"
        variant={settingsLabel ? 'secondary' : 'primary'}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </>
  );

  return (
    <OnboardingLayout actions={actions}>
      <FadeInView role="alert" style={styles.introduction}>
        <IconTile icon={ICONS[problem]} color={colors.warning} />
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </FadeInView>
      <FadeInView index={1}>
        <Surface>
          <NumberedSteps steps={steps} />
        </Surface>
      </FadeInView>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
