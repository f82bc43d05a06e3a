import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';

import { useSettings } from '@/src/contexts/settingsContext';

import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

export function RoutePrivacySettings() {
  const { settings, updateSettings } = useSettings();

  return (
    <SettingsGroup title="Routes and maps">
      <SwitchRow
        icon={PathIcon}
        title="Hide start and end on cards"
        description="Leaves out the first and last 200 m of the route, which are often near home."
        value={settings.hideRouteEndsOnCards}
        onChange={(hideRouteEndsOnCards) => updateSettings({ hideRouteEndsOnCards })}
      />
      <SwitchRow
        icon={FilePdfIcon}
        title="Hide start and end on reports"
        description="Does the same on the maps in PDF reports."
        value={settings.hideRouteEndsOnReports}
        onChange={(hideRouteEndsOnReports) => updateSettings({ hideRouteEndsOnReports })}
      />
      <SwitchRow
        icon={MapTrifoldIcon}
        title="Map backgrounds"
        description="Loading a map tells the map provider the area of your run. When off, routes are plain lines."
        value={settings.showMapBackgrounds}
        onChange={(showMapBackgrounds) => updateSettings({ showMapBackgrounds })}
      />
    </SettingsGroup>
  );
}
