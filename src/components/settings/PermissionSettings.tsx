import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';

import { colors } from '@/constants/theme';
import { useServices } from '@/src/contexts/servicesContext';
import { HEALTH_STORE_NAMES } from '@/src/features/health/accessInstructions';
import { useHealthAccess } from '@/src/hooks/queries/healthAccess';
import { useSavePermission } from '@/src/hooks/queries/savePermission';
import { useSystemSettingsLinks } from '@/src/hooks/useSystemSettingsLinks';
import type { SavePermission } from '@/src/types/cardServices';

import { LinkRow } from './LinkRow';
import { SettingsGroup } from './SettingsGroup';

const SAVE_PERMISSION_DESCRIPTIONS: Record<SavePermission, string> = {
  granted: 'Saving is allowed. Runprint sees only the photos you pick.',
  denied: 'Saving is not allowed. You can still share your cards.',
  undetermined: 'You will be asked when you first save a card.',
};

export function PermissionSettings() {
  const { health } = useServices();
  const { openHealthSettings, openAppSettings } = useSystemSettingsLinks();
  // Without access, Onboarding replaces this screen, so the only other value is 'unknown'.
  const isHealthGranted = useHealthAccess().data === 'granted';
  const { data: savePermission } = useSavePermission();

  return (
    <SettingsGroup title="Permissions">
      <LinkRow
        opensSystemSettings
        icon={HeartbeatIcon}
        iconColor={isHealthGranted ? colors.accent : colors.warning}
        title={HEALTH_STORE_NAMES[health.kind]}
        description={
          isHealthGranted ? 'Connected, read only.' : 'No workouts found. Access may be off.'
        }
        onPress={openHealthSettings}
      />
      <LinkRow
        opensSystemSettings
        icon={ImageIcon}
        iconColor={savePermission === 'denied' ? colors.warning : colors.accent}
        title="Photos"
        description={savePermission && SAVE_PERMISSION_DESCRIPTIONS[savePermission]}
        onPress={openAppSettings}
      />
    </SettingsGroup>
  );
}
