import {translate} from '../../logic/localization/localization';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {isDivider} from '../../logic/prayers/prayerList';

export function getItemTitle(item) {
  return isDivider(item)
    ? translate('prayers.editor.divider')
    : getCatalogEntry(item.prayerId).title;
}

/** Returns the moves that replace a drag, for the item at `index`. */
export function getAvailableMoves(index, itemCount) {
  return [
    {name: 'moveToTop', icon: 'chevron-double-up', toIndex: 0},
    {name: 'moveUp', icon: 'chevron-up', toIndex: index - 1},
    {name: 'moveDown', icon: 'chevron-down', toIndex: index + 1},
    {name: 'moveToBottom', icon: 'chevron-double-down', toIndex: itemCount - 1},
  ]
    .filter(
      ({toIndex}) => toIndex !== index && toIndex >= 0 && toIndex < itemCount,
    )
    .map(move => ({
      ...move,
      label: translate(`prayers.editor.moves.${move.name}`),
    }));
}
