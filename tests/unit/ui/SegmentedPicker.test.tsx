import { render, screen } from '@testing-library/react-native';

import { SegmentedPicker } from '@/src/components/ui/SegmentedPicker';

test('the native iOS control receives the PostScript name of the bundled font', () => {
  render(<SegmentedPicker options={[{ value: 'km', label: 'km' }]} value="km" />);

  const { activeFontStyle } = screen.UNSAFE_getByType('RNCSegmentedControl').props;

  expect(activeFontStyle.fontFamily).toBe('Inter-SemiBold');
});
