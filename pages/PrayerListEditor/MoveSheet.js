import {View} from 'react-native';
import ListRow from '../../components/lists/ListRow';
import Sheet from '../../components/popups/Sheet';
import {translate} from '../../logic/localization/localization';
import {getAvailableMoves, getItemTitle} from './listItems';

/** Moves an item with taps, for a reader who finds dragging hard. */
export default function MoveSheet({
  item,
  index,
  itemCount,
  isVisible,
  onMove,
  onClose,
}) {
  function moveTo(toIndex) {
    onClose();
    onMove(item, index, toIndex);
  }

  return (
    <Sheet
      testID="prayerListEditor.moveSheet"
      title={translate('prayers.editor.move', {title: getItemTitle(item)})}
      isVisible={isVisible}
      onClose={onClose}>
      <View>
        {getAvailableMoves(index, itemCount).map(move => (
          <ListRow
            key={move.name}
            testID={`prayerListEditor.moveSheet.${move.name}`}
            icon={move.icon}
            title={move.label}
            trailing={null}
            onPress={() => moveTo(move.toIndex)}
          />
        ))}
      </View>
    </Sheet>
  );
}
