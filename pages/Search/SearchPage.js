import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import ScrollEdgeButtons from '../../components/buttons/ScrollEdgeButtons';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ChapterRow from '../../components/lists/ChapterRow';
import {translate} from '../../logic/localization/localization';
import {getChapter} from '../../logic/psalms/chapters';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import {getEmptyState} from './emptyStates';
import ResultCard from './ResultCard';
import SearchForm from './SearchForm';
import {useSearch} from './useSearch';

// New results replace the old ones, so there is no row to keep in view.
const NO_SCROLL_ANCHOR = {disabled: true};

// The row's default caption names one topic, which can differ from the filter.
function formatChapterCaption(chapterNumber) {
  const {verseCount, subtitle} = getChapter(chapterNumber);
  return `${translate('psalms.verseCount', {count: verseCount})} · ${subtitle}`;
}

export default function SearchPage({navigation}) {
  const listRef = useRef(null);
  const search = useSearch();
  const {mode, status, filters, results} = search;
  const hasEmptyState = results.length === 0 && status !== 'tooLong';

  function openResult({chapterNumber, verseNumber}) {
    navigation.navigate('Reader', {chapterNumber, verseNumber, isLookup: true});
  }

  function renderResult({item: result, index}) {
    return status === 'blank' ? (
      <ChapterRow
        testID={`search.chapter.${result.chapterNumber}`}
        chapterNumber={result.chapterNumber}
        caption={formatChapterCaption(result.chapterNumber)}
        isFirst={index === 0}
        isLast={index === results.length - 1}
        onPress={() => openResult(result)}
      />
    ) : (
      <ResultCard
        result={result}
        isNameVerse={mode === 'nameVerse'}
        onPress={() => openResult(result)}
      />
    );
  }

  return (
    <Screen testID="search">
      <Header isTab title={translate('search.title')}>
        <ScrollEdgeButtons
          testIDPrefix="search"
          listRef={listRef}
          rowCount={results.length}
        />
        {filters.length > 0 && (
          <Button
            testID="search.clearFiltersButton"
            variant="text"
            label={translate('search.clear')}
            aria-label={translate('search.clearFilters')}
            onPress={search.clearFilters}
          />
        )}
      </Header>
      <View style={[CONTENT_COLUMN, styles.body]}>
        {/* The form scrolls away, which leaves room in landscape. */}
        <FlashList
          ref={listRef}
          testID="search.list"
          data={results}
          renderItem={renderResult}
          ListHeaderComponent={<SearchForm search={search} />}
          ListEmptyComponent={
            hasEmptyState ? (
              <EmptyState testID="search.empty" {...getEmptyState(search)} />
            ) : null
          }
          contentContainerStyle={styles.content}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: 0},
});
