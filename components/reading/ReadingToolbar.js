import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import ScrollEdgeButton from '../buttons/ScrollEdgeButton';
import LevelBar from '../LevelBar';
import AutoScrollButton from './AutoScrollButton';
import PageButton from './PageButton';

export default function ReadingToolbar({
  paging,
  autoScroll,
  onScrollToTop,
  onScrollToEnd,
  testIDPrefix,
}) {
  return (
    <View>
      <LevelBar fraction={paging?.progressFraction ?? 0} height={2} />
      <View style={[CONTENT_COLUMN, styles.controls]}>
        {paging && (
          <PageButton
            testID={`${testIDPrefix}.previousButton`}
            {...paging.previous}
          />
        )}
        <ScrollEdgeButton
          testIDPrefix={testIDPrefix}
          edge="top"
          onPress={onScrollToTop}
        />
        <AutoScrollButton testIDPrefix={testIDPrefix} autoScroll={autoScroll} />
        <ScrollEdgeButton
          testIDPrefix={testIDPrefix}
          edge="bottom"
          onPress={onScrollToEnd}
        />
        {paging && (
          <PageButton
            testID={`${testIDPrefix}.nextButton`}
            isNext
            {...paging.next}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    padding: SPACING.xs,
  },
});
