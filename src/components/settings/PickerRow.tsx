import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { SegmentedPicker } from '@/src/components/ui/SegmentedPicker';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

type PickerRowProps<Value extends string> = SettingsRowProps &
  ComponentProps<typeof SegmentedPicker<Value>>;

export function PickerRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>) {
  return (
    <>
      <SettingsRow {...rowProps} />
      <View style={styles.picker}>
        <SegmentedPicker options={options} value={value} onChange={onChange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
