import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ChapterRow from '../../components/lists/ChapterRow';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SPACING} from '../../styles/tokens';

/** A list of psalms, each of which opens in the Reader. */
export default function ChapterChoice({chapterNumbers}) {
  const navigation = useNavigation();
  const {cardStyle} = useAppTheme();

  return (
    <View style={[styles.list, cardStyle]}>
      {chapterNumbers.map((chapterNumber, index) => (
        <ChapterRow
          key={chapterNumber}
          testID={`prayer.chapter.${chapterNumber}`}
          chapterNumber={chapterNumber}
          isFirst={index === 0}
          isLast={index === chapterNumbers.length - 1}
          onPress={() => navigation.navigate('Reader', {chapterNumber})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginVertical: SPACING.sm},
});
