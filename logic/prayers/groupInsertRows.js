import {isMarked} from './resolvePrayer';

function hasSameMark(first, second) {
  return (
    first.timing === second.timing &&
    first.insertIds.join() === second.insertIds.join()
  );
}

/**
 * Replaces each run of equally marked `rows` by one row of kind insert that
 * has them as its `rows`. Headings stay outside, so the contents can reach them.
 */
export function groupInsertRows(rows) {
  const groupedRows = [];
  for (const row of rows) {
    const lastRow = groupedRows[groupedRows.length - 1];
    if (!isMarked(row) || row.kind === 'heading') {
      groupedRows.push(row);
    } else if (lastRow?.kind === 'insert' && hasSameMark(lastRow, row)) {
      lastRow.rows.push(row);
    } else {
      const {id, insertIds, timing} = row;
      groupedRows.push({id, kind: 'insert', insertIds, timing, rows: [row]});
    }
  }
  return groupedRows;
}
