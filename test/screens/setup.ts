import { Dimensions } from 'react-native';

import '../support/setup';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Jest has no layout engine, so FlashList is given sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(600),
    measureFirstChildLayout: box(600),
    measureItemLayout: box(60),
  };
});

const complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level));

afterEach(() => {
  const said = complaints.flatMap((spy) => spy.mock.calls);
  jest.clearAllMocks();
  expect(said).toEqual([]);
});
