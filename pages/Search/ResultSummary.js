import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/buttons/Button';
import Text from '../../components/text/Text';
import {calculateGematria} from '../../logic/hebrew/gematria';
import {translate} from '../../logic/localization/localization';
import {applyNameInput, splitName} from '../../logic/psalms/nameInput';
import {isInPsalms} from '../../logic/search/runSearch';
import {formatFilter} from './filterLabels';

const MAX_TITLE_FILTER_COUNT = 2;

function formatSummary({mode, query, status, results}) {
  const count = results.length;
  if (status === 'searched' && mode === 'gematria') {
    const value = calculateGematria(query);
    return translate('search.summary.gematria', {value});
  }
  if (!results[0].verseNumber) {
    return translate('psalms.chapterCount', {count});
  }
  const verses = translate('psalms.verseCount', {count});
  if (count === 1 || mode === 'nameVerse') {
    return verses;
  }
  return translate('search.summary.versesInChapters', {
    verses,
    count: new Set(results.map(result => result.chapterNumber)).size,
  });
}

function getNotice({mode, query, results: [firstResult]}) {
  const hasSeveralNames =
    mode === 'nameVerse' &&
    splitName(applyNameInput('', query).name).length > 1;
  return [
    firstResult.isApproximate && 'approximate',
    !isInPsalms(firstResult) && 'otherBooks',
    hasSeveralNames && 'severalNames',
  ]
    .filter(Boolean)
    .map(noticeId => translate(`search.summary.${noticeId}`))
    .join(' ');
}

/** The line above a list that has results. */
export default function ResultSummary({search}) {
  const navigation = useNavigation();
  const {status, filters, results} = search;
  const notice = getNotice(search);
  const isFilteredChapterList = status === 'blank' && filters.length > 0;

  function readInSequence() {
    navigation.navigate('Reader', {
      chapterNumbers: results.map(result => result.chapterNumber),
      title:
        filters.length > MAX_TITLE_FILTER_COUNT
          ? translate('search.filteredChapters')
          : filters.map(formatFilter).join(', '),
    });
  }

  return (
    <>
      {notice !== '' && (
        <Banner
          testID="search.notice"
          tone="primary"
          icon="information-outline"
          message={notice}
        />
      )}
      <View style={styles.line}>
        <Text
          testID="search.summary"
          accessibilityLiveRegion="polite"
          variant="label"
          color="textMuted">
          {formatSummary(search)}
        </Text>
        {isFilteredChapterList && results.length > 1 && (
          <Button
            testID="search.readAllButton"
            variant="text"
            icon="book-open-page-variant-outline"
            label={translate('psalms.readInSequence')}
            onPress={readInSequence}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
