import {setUpTests} from 'react-native-reanimated';

// Jest has no layout engine. In these mocks a list is 700 points high and each
// of its rows 80.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({width: 390, height: 700}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 0}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 80}),
}));

setUpTests();
