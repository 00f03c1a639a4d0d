import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ScrollEdgeButton from '../../components/buttons/ScrollEdgeButton';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import GroupHeader from './GroupHeader';
import IndexChapterRow from './IndexChapterRow';
import {createIndexGroups, createIndexRows} from './indexRows';
import QuickJumpRail from './QuickJumpRail';

const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  itemVisiblePercentThreshold: 50,
};

function renderRow({item: row}) {
  return row.type === 'header' ? (
    <GroupHeader row={row} />
  ) : (
    <IndexChapterRow row={row} />
  );
}

/** The chapters of one division, opened at today's group, beside the rail. */
export default function DivisionList({division}) {
  const listRef = useRef(null);
  const calendarDay = useCalendarDay();
  const groups = useMemo(
    () => createIndexGroups(division, calendarDay),
    [division, calendarDay],
  );
  const rows = useMemo(() => createIndexRows(groups), [groups]);
  const todayGroupIndex = Math.max(
    0,
    groups.findIndex(group => group.isToday),
  );
  const [activeGroupIndex, setActiveGroupIndex] = useState(todayGroupIndex);
  const findFirstRowIndex = groupIndex =>
    rows.findIndex(row => row.groupIndex === groupIndex);

  function jumpToGroup(groupIndex) {
    setActiveGroupIndex(groupIndex);
    listRef.current.scrollToIndex({
      index: findFirstRowIndex(groupIndex),
      animated: false,
    });
  }

  function trackTopGroup({viewableItems}) {
    if (viewableItems.length === 0) {
      return;
    }
    const topGroupIndex = viewableItems[0].item.groupIndex;
    // The last groups cannot scroll to the top, so a selected one is kept.
    const isAtEnd = viewableItems.at(-1).index === rows.length - 1;
    setActiveGroupIndex(current =>
      isAtEnd ? Math.max(current, topGroupIndex) : topGroupIndex,
    );
  }

  return (
    <View style={[CONTENT_COLUMN, styles.container]}>
      <FlashList
        ref={listRef}
        testID="psalmsIndex.list"
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        initialScrollIndex={findFirstRowIndex(todayGroupIndex)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackTopGroup}
      />
      <View>
        <ScrollEdgeButton
          testIDPrefix="psalmsIndex"
          edge="top"
          onPress={() => jumpToGroup(0)}
        />
        <QuickJumpRail
          groups={groups}
          activeIndex={activeGroupIndex}
          onSelect={jumpToGroup}
        />
        <ScrollEdgeButton
          testIDPrefix="psalmsIndex"
          edge="bottom"
          onPress={() => listRef.current.scrollToEnd({animated: false})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row', paddingStart: SPACING.lg},
  content: {paddingBottom: SPACING.lg},
});
