import {ScrollView} from 'react-native';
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

// Reanimated cannot scroll under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo() {},
}));

// The stack navigator imports a deprecated API, which would warn in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({default() {}}));

// A native scroll view answers a scroll command with a scroll event.
ScrollView.prototype.scrollTo = function scrollTo({x = 0, y = 0}) {
  setTimeout(() =>
    this.props.onScroll?.({nativeEvent: {contentOffset: {x, y}}}),
  );
};

setUpTests();
