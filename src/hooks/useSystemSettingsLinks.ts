import { useServices } from '@/src/contexts/servicesContext';

import { useToast } from './useToast';

/** Opens system pages. A page that cannot be opened is reported in a toast. */
export function useSystemSettingsLinks() {
  const { health, system } = useServices();
  const showToast = useToast();
  const reportFailure = () =>
    showToast('That page could not be opened. Open it from your home screen.', 'error');

  return {
    openHealthSettings: () => health.openSettings().catch(reportFailure),
    openAppSettings: () => system.openAppSettings().catch(reportFailure),
  };
}
