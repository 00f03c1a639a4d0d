import {useCallback, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  addDivider,
  movePrayerListItem,
  selectPrayerListItems,
} from '../../data/store/prayerListSlice';
import {translate} from '../../logic/localization/localization';
import {getItemTitle} from './listItems';

export function usePrayerListEditor() {
  const dispatch = useDispatch();
  const items = useSelector(selectPrayerListItems);
  const middleVisibleIndexRef = useRef(1);
  // The sheet keeps its item while it fades out.
  const [moveSheet, setMoveSheet] = useState({
    item: items[0],
    index: 0,
    isVisible: false,
  });

  const moveItem = useCallback(
    (item, fromIndex, toIndex) => {
      dispatch(movePrayerListItem({fromIndex, toIndex}));
      AccessibilityInfo.announceForAccessibility(
        translate('prayers.editor.moved', {
          title: getItemTitle(item),
          position: toIndex + 1,
          total: items.length,
        }),
      );
    },
    [dispatch, items.length],
  );

  const openMoveSheet = useCallback(
    (item, index) => setMoveSheet({item, index, isVisible: true}),
    [],
  );

  const trackVisibleItems = useCallback(({viewableItems}) => {
    const middleItem = viewableItems[Math.floor(viewableItems.length / 2)];
    middleVisibleIndexRef.current = middleItem?.index ?? 1;
  }, []);

  function addVisibleDivider() {
    const index = middleVisibleIndexRef.current;
    dispatch(addDivider(index));
    AccessibilityInfo.announceForAccessibility(
      translate('prayers.editor.dividerAdded', {position: index + 1}),
    );
  }

  return {
    items,
    moveSheet,
    moveItem,
    openMoveSheet,
    closeMoveSheet: () => setMoveSheet({...moveSheet, isVisible: false}),
    trackVisibleItems,
    addVisibleDivider,
  };
}
