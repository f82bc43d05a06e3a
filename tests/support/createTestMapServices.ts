import { createElement } from 'react';
import { View } from 'react-native';

/** A grey JPEG of 8 x 8 pixels. */
const BLANK_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwC0AQf/2Q==';

export function createTestMapServices() {
  return {
    isAvailable: true,
    RouteMap: jest.fn(() => createElement(View, { testID: 'platform-map' })),
    snapshot: {
      Host: () => createElement(View, { testID: 'map-snapshot-host' }),
      takeSnapshot: jest.fn(async ({ bounds }) => ({ base64: BLANK_JPEG_BASE64, bounds })),
    },
  };
}
