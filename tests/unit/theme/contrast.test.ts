import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { cross } from 'd3-array';

import { colors } from '@/constants/theme';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'accent',
  'heartRate',
  'elevation',
  'warning',
  'danger',
];
const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised'];

test.each([...cross(TEXT_TOKENS, SURFACE_TOKENS), ['onAccent', 'accent']])(
  '%s on %s has a contrast of 4.5 or more',
  (textToken, surfaceToken) => {
    const contrast = colord(colors[textToken]).contrast(colors[surfaceToken]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test('the default block style has a contrast of 4.5 or more over a white sky', () => {
  const { textColor, bgColor, bgOpacity } = DEFAULT_BLOCK_STYLE;
  const level = colord(bgColor).toRgb().r * bgOpacity + 255 * (1 - bgOpacity);

  const contrast = colord(textColor).contrast({ r: level, g: level, b: level });

  expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
