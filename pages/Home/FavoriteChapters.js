import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '../../components/buttons/Touchable';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import Text from '../../components/text/Text';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {translate} from '../../logic/localization/localization';
import {formatChapterTitle} from '../../logic/psalms/psalmLabels';
import {RADIUS, SPACING} from '../../styles/tokens';

const MAX_SHORTCUT_COUNT = 15;

export default function FavoriteChapters() {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const chapterNumbers = useSelector(selectFavoriteChapterNumbers);
  const count = chapterNumbers.length;

  return (
    <RowGroup>
      <ListRow
        testID="home.favoritesButton"
        icon="star-outline"
        title={translate('psalms.favorites')}
        value={count > 0 && translate('psalms.chapterCount', {count})}
        caption={count === 0 && translate('home.noFavorites')}
        onPress={() => navigation.navigate('Favorites')}
      />
      {count > 0 && (
        <View style={styles.shortcuts}>
          {chapterNumbers.slice(0, MAX_SHORTCUT_COUNT).map(chapterNumber => (
            <Touchable
              key={chapterNumber}
              testID={`home.favorite.${chapterNumber}`}
              label={formatChapterTitle(chapterNumber)}
              onPress={() => navigation.navigate('Reader', {chapterNumber})}
              style={[
                styles.shortcut,
                {backgroundColor: colors.primaryContainer},
              ]}>
              <Text variant="heading" color="primary" isCentered>
                {formatHebrewNumeral(chapterNumber)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg - 2,
  },
  shortcut: {
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    minWidth: 58,
    paddingHorizontal: SPACING.sm,
  },
});
