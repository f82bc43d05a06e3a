import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';

import { colors } from '@/constants/theme';
import { PressableScale } from '@/src/components/ui/PressableScale';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

type LinkRowProps = SettingsRowProps & { opensSystemSettings?: boolean; onPress: () => void };

export function LinkRow({ opensSystemSettings, onPress, ...rowProps }: LinkRowProps) {
  const TrailingIcon = opensSystemSettings ? ArrowSquareOutIcon : CaretRightIcon;

  return (
    <PressableScale
      aria-label={[rowProps.title, rowProps.description].filter(Boolean).join(', ')}
      accessibilityHint={opensSystemSettings ? 'Opens the system settings' : undefined}
      onPress={onPress}
    >
      <SettingsRow {...rowProps}>
        <TrailingIcon size={18} color={colors.textSecondary} weight="bold" />
      </SettingsRow>
    </PressableScale>
  );
}
