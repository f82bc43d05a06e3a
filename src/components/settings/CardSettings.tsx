import { useNavigation } from '@react-navigation/native';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';

import type { RootNavigation } from '@/src/types/navigation';

import { DeleteDraftsRow } from './DeleteDraftsRow';
import { LinkRow } from './LinkRow';
import { SettingsGroup } from './SettingsGroup';

export function CardSettings() {
  const navigation = useNavigation<RootNavigation>();

  return (
    <SettingsGroup title="Cards">
      <LinkRow
        icon={PaletteIcon}
        title="Default card style"
        description="Colours and opacity of new cards."
        onPress={() => navigation.navigate('DefaultStyle')}
      />
      <DeleteDraftsRow />
    </SettingsGroup>
  );
}
