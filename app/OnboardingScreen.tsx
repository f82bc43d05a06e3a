import { AccessHelp } from '@/src/components/onboarding/AccessHelp';
import { Welcome } from '@/src/components/onboarding/Welcome';
import { useHealthConnection } from '@/src/hooks/useHealthConnection';

export function OnboardingScreen() {
  const { problem, isRequesting, requestAccess } = useHealthConnection();

  return problem ? (
    <AccessHelp problem={problem} isRetrying={isRequesting} onRetry={requestAccess} />
  ) : (
    <Welcome isConnecting={isRequesting} onConnect={requestAccess} />
  );
}
