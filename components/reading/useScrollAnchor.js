import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import {useDebouncedCallback} from 'use-debounce';

// An anchor, `{index, rowFraction, viewportY}`, says that the point
// `rowFraction` down row `index` belongs `viewportY` below the list's top.

const HOLD_DURATION_MS = 500;

function createRowAnchor(index) {
  return {index, rowFraction: 0, viewportY: 0};
}

function findAnchor(list, viewportY) {
  const contentY =
    list.getAbsoluteLastScrollOffset() + viewportY - list.getFirstItemOffset();
  for (let index = 0; contentY > 0 && list.getLayout(index); index += 1) {
    const {y, height} = list.getLayout(index);
    if (contentY < y + height) {
      return {index, rowFraction: (contentY - y) / height, viewportY};
    }
  }
  return null;
}

/** Returns the scroll offset that satisfies `anchor`, or null if it has no row. */
function getAnchorOffset(list, anchor) {
  const row = anchor && list.getLayout(anchor.index);
  if (!row) {
    return null;
  }
  const rowsOffset = Math.min(
    row.y + anchor.rowFraction * row.height - anchor.viewportY,
    list.getChildContainerDimensions().height - list.getWindowSize().height,
  );
  return Math.max(0, list.getFirstItemOffset() + rowsOffset);
}

/**
 * Keeps a FlashList's reading position when `layoutKey` changes. Rows move as
 * they are measured, so the anchor is held, and each drift corrected, until the
 * layout has settled.
 */
export function useScrollAnchor(listRef, layoutKey) {
  const anchorRef = useRef(null);
  const isHeldRef = useRef(false);
  const scheduleRelease = useDebouncedCallback(releaseAnchor, HOLD_DURATION_MS);

  function releaseAnchor() {
    if (isHeldRef.current) {
      isHeldRef.current = false;
      captureAnchor(0);
    }
  }

  function correctDrift() {
    const list = listRef.current;
    if (!list || !isHeldRef.current) {
      return;
    }
    const currentOffset = list.getAbsoluteLastScrollOffset();
    const offset = getAnchorOffset(list, anchorRef.current) ?? currentOffset;
    if (Math.abs(offset - currentOffset) > 1) {
      list.scrollToOffset({offset, animated: false});
    }
  }

  function holdAnchor(anchor) {
    if (anchor) {
      anchorRef.current = anchor;
      isHeldRef.current = true;
      scheduleRelease();
      correctDrift();
    }
  }

  function captureAnchor(viewportY) {
    anchorRef.current =
      listRef.current && findAnchor(listRef.current, viewportY);
  }

  const restoreAnchor = useEffectEvent(() => holdAnchor(anchorRef.current));
  useLayoutEffect(() => restoreAnchor(), [layoutKey]);

  return {
    captureAnchor,
    releaseAnchor,
    scrollToRow: index => holdAnchor(createRowAnchor(index)),
    trackLayout: () => isHeldRef.current && holdAnchor(anchorRef.current),
    trackScroll: () => (isHeldRef.current ? correctDrift() : captureAnchor(0)),
  };
}
