/** Returns the rows of the reading surface for the name's `sections`. */
export function createNameRows(sections) {
  return sections
    .flatMap((section, sectionIndex) => {
      const rows = [
        {type: 'letter', section},
        ...section.verses.map(verse => ({type: 'verse', verse})),
      ];
      if (section.closingLine) {
        rows.push({type: 'closingLine', text: section.closingLine});
      }
      return rows.map(row => ({...row, sectionIndex}));
    })
    .map((row, rowIndex) => ({...row, key: `${row.type}.${rowIndex}`}));
}
