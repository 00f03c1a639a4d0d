import {StyleSheet, View} from 'react-native';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import ReadingScreen from '../../components/reading/ReadingScreen';
import VerseRow from '../../components/reading/VerseRow';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import ChapterTitle from './ChapterTitle';
import Completion from './Completion';
import FavoriteButton from './FavoriteButton';
import Menorah from './Menorah';
import NextChapterButton from './NextChapterButton';
import PsalmsPrayerCard from './PsalmsPrayerCard';
import {ReaderContext} from './ReaderContext';
import {createPaging, getHeaderTitles} from './readerLabels';
import {useReader} from './useReader';

const ROW_RENDERERS = {
  openingPrayer: () => <PsalmsPrayerCard prayerId="psalmsOpening" />,
  title: () => <ChapterTitle />,
  verse: ({verse, isMarked}) => (
    <VerseRow
      testID={`reader.verse.${verse.verseNumber}`}
      verse={verse}
      isMarked={isMarked}
    />
  ),
  menorah: () => <Menorah />,
  closingPrayer: () => <PsalmsPrayerCard prayerId="psalmsClosing" />,
  nextButton: () => <NextChapterButton />,
  completion: () => <Completion />,
};

const LAYOUT_OPTIONS = ['menorah', 'verses'].map(value => ({
  value,
  label: translate(`reader.layouts.${value}`),
}));

const renderRow = row => ROW_RENDERERS[row.type](row);

function Reader({params}) {
  const reader = useReader(params);
  const {chapterNumber, isMenorah} = reader;
  const layoutSwitch = (
    <View style={[CONTENT_COLUMN, styles.layoutSwitch]}>
      <SegmentedControl
        testID="reader.layout"
        options={LAYOUT_OPTIONS}
        value={reader.layout}
        onChange={reader.setLayout}
      />
    </View>
  );

  return (
    <ReaderContext value={reader}>
      <ReadingScreen
        testID="reader"
        {...getHeaderTitles(reader)}
        headerActions={
          chapterNumber && <FavoriteButton chapterNumber={chapterNumber} />
        }
        pinnedHeader={reader.hasMenorah && layoutSwitch}
        listKey={`${reader.pageIndex} ${isMenorah}`}
        rows={reader.rows}
        renderRow={renderRow}
        initialRowIndex={reader.initialRowIndex}
        paging={createPaging(reader)}
        isPinchEnabled={!isMenorah}
        onVisibleRowsChange={reader.trackVisibleRows}
      />
    </ReaderContext>
  );
}

export default function ReaderPage({route: {params}}) {
  // New params, as from a tapped reminder, start a new reading.
  return <Reader key={JSON.stringify(params)} params={params} />;
}

const styles = StyleSheet.create({
  layoutSwitch: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg},
});
