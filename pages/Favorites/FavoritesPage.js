import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/buttons/Button';
import ScrollEdgeButtons from '../../components/buttons/ScrollEdgeButtons';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import ChapterRow from '../../components/lists/ChapterRow';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';

export default function FavoritesPage({navigation}) {
  const listRef = useRef(null);
  const chapterNumbers = useSelector(selectFavoriteChapterNumbers);
  const title = translate('psalms.favorites');
  const count = chapterNumbers.length;

  const renderChapter = ({item: chapterNumber}) => (
    <ChapterRow
      testID={`favorites.chapter.${chapterNumber}`}
      chapterNumber={chapterNumber}
      isFirst={chapterNumber === chapterNumbers[0]}
      isLast={chapterNumber === chapterNumbers.at(-1)}
      onPress={() => navigation.navigate('Reader', {chapterNumber})}
    />
  );

  return (
    <Screen testID="favorites">
      <Header
        testIDPrefix="favorites"
        title={title}
        subtitle={count > 0 && translate('psalms.chapterCount', {count})}>
        <ScrollEdgeButtons
          testIDPrefix="favorites"
          listRef={listRef}
          rowCount={count}
        />
      </Header>
      {count === 0 ? (
        <ScrollColumn>
          <EmptyState
            testID="favorites.empty"
            icon="star-outline"
            title={translate('psalmsIndex.noFavorites.title')}
            message={translate('psalmsIndex.noFavorites.message')}
            action={{
              label: translate('psalmsIndex.noFavorites.action'),
              onPress: () => navigation.popTo('PsalmsIndex'),
            }}
          />
        </ScrollColumn>
      ) : (
        <View style={[CONTENT_COLUMN, styles.body]}>
          <FlashList
            ref={listRef}
            data={chapterNumbers}
            keyExtractor={String}
            renderItem={renderChapter}
          />
          <Button
            testID="favorites.readAllButton"
            icon="book-open-page-variant-outline"
            label={translate('psalms.readInSequence')}
            onPress={() =>
              navigation.navigate('Reader', {chapterNumbers, title})
            }
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
