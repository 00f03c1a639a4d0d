import {useCallback, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  addDivider,
  movePrayerListItem,
  selectPrayerListItems,
} from '../../data/store/prayerListSlice';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {findDividerIndex} from '../../logic/prayers/prayerList';
import {getItemTitle} from './listItems';

export function usePrayerListEditor() {
  const dispatch = useDispatch();
  const items = useSelector(selectPrayerListItems);
  const calendarDay = useCalendarDay();
  const [seasonalMode] = useSetting('seasonalMode');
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
    const index = findDividerIndex(items, middleVisibleIndexRef.current, {
      calendarDay,
      seasonalMode,
    });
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
