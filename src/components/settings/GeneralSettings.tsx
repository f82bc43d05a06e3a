import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';

import { useSettings } from '@/src/contexts/settingsContext';
import { CALENDAR_PERIOD_OPTIONS } from '@/src/features/periods/periodOptions';

import { PickerRow } from './PickerRow';
import { SettingsGroup } from './SettingsGroup';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

export function GeneralSettings() {
  const { settings, updateSettings } = useSettings();

  return (
    <SettingsGroup title="General">
      <PickerRow
        icon={RulerIcon}
        title="Units"
        description={`Elevation is shown in ${settings.unit === 'mi' ? 'feet' : 'metres'}.`}
        options={UNIT_OPTIONS}
        value={settings.unit}
        onChange={(unit) => updateSettings({ unit })}
      />
      <PickerRow
        icon={CalendarBlankIcon}
        title="Default period"
        description="Shown when you open Runprint."
        options={CALENDAR_PERIOD_OPTIONS}
        value={settings.defaultPeriod}
        onChange={(defaultPeriod) => updateSettings({ defaultPeriod })}
      />
    </SettingsGroup>
  );
}
