import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';
import {useDispatch} from 'react-redux';
import IconButton from '../../components/buttons/IconButton';
import ListRow from '../../components/lists/ListRow';
import SwitchRow from '../../components/lists/SwitchRow';
import {removeDivider, setPrayerHidden} from '../../data/store/prayerListSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {isDivider} from '../../logic/prayers/prayerList';
import {RADIUS, SPACING} from '../../styles/tokens';
import {getAvailableMoves, getItemTitle} from './listItems';

function EditorRow({item, index, itemCount, onMove, onOpenMoveSheet}) {
  const dispatch = useDispatch();
  const {cardStyle, colors} = useAppTheme();
  const isDisabled = !useIsSavingEnabled();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const title = getItemTitle(item);
  const moves = getAvailableMoves(index, itemCount);
  const openMoveSheet = () => onOpenMoveSheet(item, index);

  function runMoveAction({nativeEvent: {actionName}}) {
    const move = moves.find(({name}) => name === actionName);
    if (move && !isDisabled) {
      onMove(item, index, move.toIndex);
    }
  }

  const rowProps = {
    testID: `prayerListEditor.item.${item.id}`,
    title,
    isDisabled,
    accessibilityActions: moves.map(({name, label}) => ({name, label})),
    onAccessibilityAction: runMoveAction,
    onLongPress: startDrag,
    style: styles.row,
  };
  const surfaceStyle = isDivider(item)
    ? [
        styles.divider,
        {backgroundColor: colors.background, borderColor: colors.controlOff},
      ]
    : [cardStyle, {borderColor: colors.surface}];

  return (
    <View
      style={[
        styles.card,
        surfaceStyle,
        isDragged && {borderColor: colors.primary},
      ]}>
      <IconButton
        testID={`prayerListEditor.handle.${item.id}`}
        icon="drag-vertical"
        color="textMuted"
        label={translate('prayers.editor.move', {title})}
        isDisabled={isDisabled}
        onPress={openMoveSheet}
        onLongPress={startDrag}
      />
      {isDivider(item) ? (
        <>
          <ListRow {...rowProps} trailing={null} onPress={openMoveSheet} />
          <IconButton
            testID={`prayerListEditor.remove.${item.id}`}
            icon="trash-can-outline"
            color="textMuted"
            label={translate('prayers.editor.removeDivider')}
            isDisabled={isDisabled}
            onPress={() => dispatch(removeDivider(item.id))}
          />
        </>
      ) : (
        <SwitchRow
          {...rowProps}
          caption={
            getCatalogEntry(item.prayerId).season &&
            translate('prayers.editor.seasonalCaption')
          }
          isOn={!item.hidden}
          onChange={isOn =>
            dispatch(
              setPrayerHidden({prayerId: item.prayerId, isHidden: !isOn}),
            )
          }
        />
      )}
    </View>
  );
}

export default memo(EditorRow);

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
  },
  divider: {borderStyle: 'dashed', paddingEnd: SPACING.lg},
  row: {
    borderRadius: RADIUS.card,
    flex: 1,
    paddingStart: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
