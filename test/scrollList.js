import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTimers} from './renderApp';

// The row height that setup.js gives every list.
const ROW_HEIGHT = 80;
const ROWS_PER_STEP = 8;
const STEP_DURATION_MS = 300;

/** Scrolls the list `testID` from its top, a screenful at a time, to `rowIndex`. */
export async function scrollToRow(testID, rowIndex) {
  const list = screen.getByTestId(testID);
  for (let index = 0; index < rowIndex; index += ROWS_PER_STEP) {
    const y = Math.min(index + ROWS_PER_STEP, rowIndex) * ROW_HEIGHT;
    fireEvent.scroll(list, {nativeEvent: {contentOffset: {x: 0, y}}});
    await advanceTimers(STEP_DURATION_MS);
  }
}
