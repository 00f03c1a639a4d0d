import {FlashList} from '@shopify/flash-list';
import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useSharedValue} from 'react-native-reanimated';
import {useContentWidth} from '../../hooks/useContentWidth';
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

// Blank space that lets the last lines scroll up, to be read, before the page ends.
const AUTO_SCROLL_PADDING_RATIO = 0.75;

// FlashList estimates unmeasured rows from others of their type, so a new text
// size would move the rows above by thousands of points. With a type of its own,
// a row keeps its estimate until it is measured.
const getRowKey = row => row.key;

/** The scrolling text of ReadingScreen, with its gestures. */
export default function ReadingList({
  ref,
  rows,
  renderRow,
  header,
  initialRowIndex,
  isPinchEnabled,
  isAutoScrollOpen,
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
  const width = useContentWidth();
  const contentHeight = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [scrollGesture] = useState(() =>
    Gesture.Native().shouldCancelWhenOutside(false),
  );

  const anchor = useScrollAnchor(listRef, `${textScale} ${align} ${width}`);
  const {pinchGesture, zoomStyle, isZooming, resetTextSize} = usePinchZoom({
    viewportHeight,
    onBeforeCommit: anchor.captureAnchor,
  });
  const {swipeGesture, swipeStyle} = usePageSwipe({onPrevious, onNext});
  const stopFrameLoop = useAutoScrollLoop({
    listRef,
    isRunning: isAutoScrolling,
    contentHeight,
    viewportHeight,
    onEnd: onAutoScrollEnd,
  });

  function stopScrolling() {
    stopFrameLoop();
    onAutoScrollPause();
    anchor.releaseAnchor();
  }

  useImperativeHandle(ref, () => ({
    resetTextSize,
    scrollToRow(index) {
      stopScrolling();
      anchor.scrollToRow(index);
    },
    scrollToTop() {
      stopScrolling();
      listRef.current.scrollToTop({animated: false});
    },
    scrollToEnd() {
      stopScrolling();
      listRef.current.scrollToEnd({animated: false});
    },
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

  const paddingBottom = isAutoScrollOpen
    ? viewportHeight * AUTO_SCROLL_PADDING_RATIO
    : SPACING.xl;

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
        onTouchStart={stopScrolling}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
        <Animated.View style={[styles.fill, swipeStyle]}>
          <Animated.View
            testID={`${testID}.zoomLayer`}
            style={[styles.fill, zoomStyle]}>
            <FlashList
              ref={listRef}
              testID={`${testID}.list`}
              data={rows}
              keyExtractor={getRowKey}
              getItemType={getRowKey}
              maxItemsInRecyclePool={0}
              renderItem={renderItem}
              renderScrollComponent={renderScrollView}

              ListHeaderComponent={header}
              ListHeaderComponentStyle={styles.column}
              contentContainerStyle={{paddingBottom}}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={16}
              scrollEnabled={!isZooming}
              viewabilityConfig={VIEWABILITY_CONFIG}
              onViewableItemsChanged={reportVisibleRows}
              initialScrollIndex={initialRowIndex}
              onLoad={() =>
                initialRowIndex && anchor.scrollToRow(initialRowIndex)
              }
              onCommitLayoutEffect={anchor.trackLayout}
              onScroll={anchor.trackScroll}
              onContentSizeChange={(_, height) => {
                contentHeight.set(height);
                anchor.trackLayout();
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
  column: {...CONTENT_COLUMN, paddingHorizontal: SPACING.lg},
});
