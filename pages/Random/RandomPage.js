import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/buttons/Button';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import RadioRow from '../../components/lists/RadioRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionTitle from '../../components/text/SectionTitle';
import Text from '../../components/text/Text';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {CHAPTERS} from '../../logic/psalms/chapters';
import {pickRandomChapter} from '../../logic/psalms/randomChapter';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import LyreCard from './LyreCard';

export default function RandomPage({navigation}) {
  const {random} = useServices();
  const favoriteChapterNumbers = useSelector(selectFavoriteChapterNumbers);
  const [source, setSource] = useState('all');
  const favoriteCount = favoriteChapterNumbers.length;
  const hasFavorites = favoriteCount > 0;
  // The last favorite can be removed in the Reader while this page is open.
  const isFromFavorites = source === 'favorites' && hasFavorites;

  function openRandomChapter() {
    const chapterNumber = pickRandomChapter(
      isFromFavorites
        ? favoriteChapterNumbers
        : CHAPTERS.map(chapter => chapter.number),
      random.getRandomNumber(),
    );
    navigation.navigate('Reader', {chapterNumber});
  }

  return (
    <Screen testID="random">
      <Header testIDPrefix="random" title={translate('random.title')} />
      <ScrollColumn>
        <LyreCard />
        <SectionTitle>{translate('random.sourceTitle')}</SectionTitle>
        <RowGroup>
          <RadioRow
            testID="random.source.all"
            icon="book-open-page-variant"
            title={translate('random.sources.all')}
            caption={translate('psalms.chapterCount', {count: CHAPTERS.length})}
            isSelected={!isFromFavorites}
            onPress={() => setSource('all')}
          />
          <RadioRow
            testID="random.source.favorites"
            icon="star-outline"
            title={translate('random.sources.favorites')}
            caption={
              hasFavorites
                ? translate('psalms.chapterCount', {count: favoriteCount})
                : translate('random.noFavorites')
            }
            isSelected={isFromFavorites}
            isDisabled={!hasFavorites}
            onPress={() => setSource('favorites')}
          />
        </RowGroup>
        {!hasFavorites && (
          <Text
            testID="random.hint"
            variant="caption"
            color="textMuted"
            style={styles.hint}>
            {translate('random.favoritesHint')}
          </Text>
        )}
      </ScrollColumn>
      <View style={[CONTENT_COLUMN, styles.footer]}>
        <Button
          testID="random.rollButton"
          icon="shuffle-variant"
          label={translate('random.roll')}
          onPress={openRandomChapter}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: SPACING.xs},
  footer: {padding: SPACING.lg, paddingTop: SPACING.xs},
});
