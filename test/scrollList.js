import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTimers} from './renderApp';

// The row height that setup.js gives every list.
const ROW_HEIGHT = 80;

/** Scrolls the list `testID` until the row at `rowIndex` is at its top. */
export async function scrollToRow(testID, rowIndex, settleDurationMs) {
  fireEvent.scroll(screen.getByTestId(testID), {
    nativeEvent: {contentOffset: {x: 0, y: rowIndex * ROW_HEIGHT}},
  });
  await advanceTimers(settleDurationMs);
}
