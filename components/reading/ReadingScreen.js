import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardOpen} from '../../hooks/useIsKeyboardOpen';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {translate} from '../../logic/localization/localization';
import IconButton from '../buttons/IconButton';
import Header from '../layout/Header';
import Screen from '../layout/Screen';
import AutoScrollBar from './AutoScrollBar';
import DisplaySheet from './DisplaySheet';
import FullScreenControls from './FullScreenControls';
import ReadingList from './ReadingList';
import ReadingToolbar from './ReadingToolbar';
import {useAutoScrollState} from './useAutoScrollState';
import {useFullScreen} from './useFullScreen';

/**
 * The reading surface that psalms, prayers and chapter 119 by name share.
 *
 * - `rows` is `[{key}]`. Memoize it and `renderRow(row)`, or every row
 *   renders again with the page.
 * - `listHeader` scrolls with the rows; `pinnedHeader` and `pinnedFooter` do not.
 * - A new `listKey` starts a new list, at `initialRowIndex`.
 * - `paging` is `{previous, next, progressFraction}`, where each side holds the
 *   props of a PageButton.
 * - `ref` exposes `scrollToRow(index)`.
 */
export default function ReadingScreen({
  ref,
  title,
  subtitle,
  headerActions,
  pinnedHeader,
  pinnedFooter,
  listHeader,
  listKey,
  rows,
  renderRow,
  initialRowIndex,
  paging,
  isPinchEnabled = true,
  onVisibleRowsChange,
  testID,
}) {
  const listRef = useRef(null);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [isDisplaySheetVisible, setIsDisplaySheetVisible] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();
  const autoScroll = useAutoScrollState();
  useKeepAwake(isFullScreen || autoScroll.isRunning);

  useImperativeHandle(ref, () => ({
    scrollToRow: index => listRef.current.scrollToRow(index),
  }));

  return (
    <Screen
      testID={testID}
      background="readerBackground"
      isStatusBarHidden={isFullScreen}>
      {!isFullScreen && (
        <View onTouchStart={autoScroll.pause}>
          <Header testIDPrefix={testID} title={title} subtitle={subtitle}>
            {headerActions}
            <IconButton
              testID={`${testID}.displayButton`}
              icon="format-size"
              label={translate('common.reading.display')}
              onPress={() => setIsDisplaySheetVisible(true)}
            />
            <IconButton
              testID={`${testID}.fullScreenButton`}
              icon="fullscreen"
              label={translate('common.reading.enterFullScreen')}
              onPress={() => setIsFullScreen(true)}
            />
          </Header>
        </View>
      )}
      {pinnedHeader}
      <ReadingList
        key={listKey}
        ref={listRef}
        testID={testID}
        rows={rows}
        renderRow={renderRow}
        header={listHeader}
        initialRowIndex={initialRowIndex}
        isPinchEnabled={isPinchEnabled}
        isAutoScrollOpen={autoScroll.isOpen}
        isAutoScrolling={autoScroll.isRunning && !isDisplaySheetVisible}
        onAutoScrollEnd={paging?.next.onPress ?? autoScroll.close}
        onAutoScrollPause={autoScroll.pause}
        onPrevious={paging?.previous.onPress}
        onNext={paging?.next.onPress}
        onVisibleRowsChange={onVisibleRowsChange}
      />
      <View style={isKeyboardOpen && styles.hidden}>
        {pinnedFooter}
        {autoScroll.isOpen && (
          <AutoScrollBar testIDPrefix={testID} onClose={autoScroll.close} />
        )}
        {isFullScreen ? (
          <FullScreenControls
            testIDPrefix={testID}
            autoScroll={autoScroll}
            onExit={() => setIsFullScreen(false)}
          />
        ) : (
          <ReadingToolbar
            testIDPrefix={testID}
            paging={paging}
            autoScroll={autoScroll}
            onScrollToTop={() => listRef.current.scrollToTop()}
            onScrollToEnd={() => listRef.current.scrollToEnd()}
          />
        )}
      </View>
      <DisplaySheet
        isVisible={isDisplaySheetVisible}
        onResetTextSize={() => listRef.current.resetTextSize()}
        onClose={() => setIsDisplaySheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
