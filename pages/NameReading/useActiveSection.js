import {useRef, useState} from 'react';

/** Links the letter strip to the scroll position of the reading surface. */
export function useActiveSection(rows) {
  const readingRef = useRef(null);
  const [sectionIndex, setSectionIndex] = useState(0);
  const lastSectionIndex = rows.at(-1)?.sectionIndex ?? 0;

  function jumpToSection(newIndex) {
    setSectionIndex(newIndex);
    readingRef.current.scrollToRow(
      rows.findIndex(row => row.sectionIndex === newIndex),
    );
  }

  function trackVisibleRows({firstIndex, lastIndex}) {
    const topSectionIndex = rows[firstIndex]?.sectionIndex ?? 0;
    // The last sections cannot scroll to the top, so at the end of the list
    // the selected index is kept.
    const isAtEnd = firstIndex > 0 && lastIndex === rows.length - 1;
    setSectionIndex(current =>
      isAtEnd ? Math.max(current, topSectionIndex) : topSectionIndex,
    );
  }

  return {
    readingRef,
    activeIndex: Math.min(sectionIndex, lastSectionIndex),
    jumpToSection,
    trackVisibleRows,
  };
}
