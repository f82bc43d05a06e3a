import { useNavigation } from '@react-navigation/native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';

import { colors } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { useServices } from '@/src/contexts/servicesContext';
import type { RootNavigation } from '@/src/types/navigation';

import { LinkRow } from './LinkRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function AboutSettings() {
  const navigation = useNavigation<RootNavigation>();
  const { system } = useServices();

  return (
    <SettingsGroup title="About">
      <LinkRow
        icon={ShieldCheckIcon}
        title="Privacy statement"
        onPress={() => navigation.navigate('Privacy')}
      />
      <LinkRow icon={ScrollIcon} title="Licences" onPress={() => navigation.navigate('Licences')} />
      <SettingsRow icon={InfoIcon} title="Version">
        <AppText variant="figure" color={colors.textSecondary}>
          {system.appVersion}
        </AppText>
      </SettingsRow>
    </SettingsGroup>
  );
}
