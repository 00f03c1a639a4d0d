import ScrollEdgeButton from './ScrollEdgeButton';

const LONG_LIST_ROW_COUNT = 10;

/** The top and bottom buttons of the FlashList in `listRef`, if it is long. */
export default function ScrollEdgeButtons({listRef, rowCount, testIDPrefix}) {
  if (rowCount < LONG_LIST_ROW_COUNT) {
    return null;
  }
  return (
    <>
      <ScrollEdgeButton
        testIDPrefix={testIDPrefix}
        edge="top"
        onPress={() => listRef.current.scrollToTop({animated: false})}
      />
      <ScrollEdgeButton
        testIDPrefix={testIDPrefix}
        edge="bottom"
        onPress={() => listRef.current.scrollToEnd({animated: false})}
      />
    </>
  );
}
