import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { filterLibraryWarnings } from './filterLibraryWarnings';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is told that it fills a phone screen with rows of 100 pt.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Queries deliver their results from a timer.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

filterLibraryWarnings();
setUpTests();
configure({ asyncUtilTimeout: 15_000 });
