import {FlashList} from '@shopify/flash-list';
import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useSharedValue} from 'react-native-reanimated';
import {useSetting} from '../../hooks/useSetting';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import {useAutoScrollLoop} from './useAutoScrollLoop';
import {usePageSwipe} from './usePageSwipe';
import {usePinchZoom} from './usePinchZoom';
import {useScrollAnchor} from './useScrollAnchor';

// A row is visible when it is whole, or covers about a line of the viewport.
const VIEWABILITY_CONFIG = {
  minimumViewTime: 0,
  viewAreaCoveragePercentThreshold: 5,
};

const getRowKey = row => row.key;
const getRowType = row => row.type;

/** The scrolling text of ReadingScreen, with its gestures. */
export default function ReadingList({
  ref,
  rows,
  renderRow,
  header,
  initialRowIndex,
  isPinchEnabled,
  isAutoScrolling,
  onAutoScrollEnd,
  onAutoScrollPause,
  onPrevious,
  onNext,
  onVisibleRowsChange,
  testID,
}) {
  const listRef = useRef(null);
  const [textScale] = useSetting('textScale');
  const [align] = useSetting('align');
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const [scrollGesture] = useState(() => Gesture.Native());

  const {captureAnchor, repeatPendingScroll} = useScrollAnchor(
    listRef,
    `${textScale} ${align}`,
  );
  const {pinchGesture, zoomStyle, isPinching, resetTextSize} = usePinchZoom({
    viewportHeight,
    onBeforeCommit: captureAnchor,
  });
  const {swipeGesture, swipeStyle} = usePageSwipe({onPrevious, onNext});
  const stopFrameLoop = useAutoScrollLoop({
    listRef,
    isRunning: isAutoScrolling,
    contentHeight,
    viewportHeight,
    onEnd: onAutoScrollEnd,
  });

  function runJump(scrollList) {
    stopFrameLoop();
    onAutoScrollPause();
    scrollList(listRef.current);
  }

  useImperativeHandle(ref, () => ({
    resetTextSize,
    scrollToRow: index =>
      runJump(list => list.scrollToIndex({index, animated: false})),
    scrollToTop: () => runJump(list => list.scrollToTop({animated: false})),
    scrollToEnd: () => runJump(list => list.scrollToEnd({animated: false})),
  }));

  const renderItem = useCallback(
    ({item}) => <View style={styles.column}>{renderRow(item)}</View>,
    [renderRow],
  );
  const renderScrollView = useCallback(
    scrollViewProps => (
      <GestureDetector gesture={scrollGesture}>
        <ScrollView {...scrollViewProps} />
      </GestureDetector>
    ),
    [scrollGesture],
  );
  const gesture = Gesture.Simultaneous(
    pinchGesture
      .enabled(isPinchEnabled)
      .simultaneousWithExternalGesture(scrollGesture),
    swipeGesture.simultaneousWithExternalGesture(scrollGesture),
  );

  function reportVisibleRows({viewableItems}) {
    if (viewableItems.length > 0) {
      const indexes = viewableItems.map(({index}) => index);
      onVisibleRowsChange?.({
        firstIndex: Math.min(...indexes),
        lastIndex: Math.max(...indexes),
      });
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={`${testID}.viewport`}
        collapsable={false}
        style={styles.viewport}
        onTouchStart={onAutoScrollPause}
        onLayout={event => viewportHeight.set(event.nativeEvent.layout.height)}>
        <Animated.View style={[styles.fill, swipeStyle]}>
          <Animated.View
            testID={`${testID}.zoomLayer`}
            style={[styles.fill, zoomStyle]}>
            <FlashList
              ref={listRef}
              testID={`${testID}.list`}
              data={rows}
              keyExtractor={getRowKey}
              getItemType={getRowType}
              renderItem={renderItem}
              renderScrollComponent={renderScrollView}
              initialScrollIndex={initialRowIndex}
              ListHeaderComponent={header}
              ListHeaderComponentStyle={styles.column}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              scrollEnabled={!isPinching}
              viewabilityConfig={VIEWABILITY_CONFIG}
              onViewableItemsChanged={reportVisibleRows}
              onScroll={() => captureAnchor(0)}
              onContentSizeChange={(_, height) => {
                contentHeight.set(height);
                repeatPendingScroll();
              }}
            />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  content: {paddingBottom: SPACING.xl},
  column: {...CONTENT_COLUMN, paddingHorizontal: SPACING.lg},
});
