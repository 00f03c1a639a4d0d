import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns the point of the text that is `viewportY` below the list's top. */
function findAnchor(list, viewportY) {
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const contentY = scrollOffset + viewportY - list.getFirstItemOffset();
  for (let index = 0; contentY > 0 && list.getLayout(index); index += 1) {
    const {y, height} = list.getLayout(index);
    if (contentY < y + height) {
      return {index, rowFraction: (contentY - y) / height, viewportY};
    }
  }
  return null;
}

/** Keeps the last captured point of the text in place when `layoutKey` changes. */
export function useScrollAnchor(listRef, layoutKey) {
  const anchorRef = useRef(null);
  const pendingScrollCountRef = useRef(0);

  const scrollToAnchor = useCallback(async () => {
    const list = listRef.current;
    const anchor = anchorRef.current;
    const rowLayout = anchor && list?.getLayout(anchor.index);
    if (!rowLayout) {
      return;
    }
    pendingScrollCountRef.current += 1;
    await list.scrollToIndex({
      index: anchor.index,
      viewOffset: anchor.rowFraction * rowLayout.height - anchor.viewportY,
      animated: false,
    });
    pendingScrollCountRef.current -= 1;
  }, [listRef]);

  useLayoutEffect(() => {
    scrollToAnchor();
  }, [layoutKey, scrollToAnchor]);

  const captureAnchor = useCallback(
    viewportY => {
      if (listRef.current && pendingScrollCountRef.current === 0) {
        anchorRef.current = findAnchor(listRef.current, viewportY);
      }
    },
    [listRef],
  );

  // A native scroll view clamps the offset to its old content size, so the
  // scroll is repeated when the new size arrives.
  const repeatPendingScroll = useCallback(() => {
    if (pendingScrollCountRef.current > 0) {
      scrollToAnchor();
    }
  }, [scrollToAnchor]);

  return {captureAnchor, repeatPendingScroll};
}
