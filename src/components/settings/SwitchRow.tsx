import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/constants/theme';
import { PressableScale } from '@/src/components/ui/PressableScale';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

type SwitchRowProps = SettingsRowProps & { value: boolean; onChange: (value: boolean) => void };

const TRACK_COLORS = { false: colors.border, true: colors.accentMuted };

/** The whole row is the control, because a platform switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <PressableScale
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
    >
      <SettingsRow {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={TRACK_COLORS}
            thumbColor={value ? colors.accent : colors.textSecondary}
            ios_backgroundColor={colors.border}
          />
        </View>
      </SettingsRow>
    </PressableScale>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
