import {useNavigation} from '@react-navigation/native';
import ChapterRow from '../../components/lists/ChapterRow';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {formatNumeralRange} from '../../logic/psalms/psalmLabels';
import {getVerses} from '../../logic/psalms/verses';
import {SPACING} from '../../styles/tokens';

/** Returns the ChapterRow props of a portion that is part of a chapter. */
function describeChapterPart({firstChapter, firstVerse, lastVerse}) {
  return {
    preview: getVerses(firstChapter)[firstVerse - 1].text,
    caption: translate('psalmsIndex.verses', {
      verses: formatNumeralRange(firstVerse, lastVerse),
    }),
  };
}

export default function IndexChapterRow({row}) {
  const navigation = useNavigation();
  const {targetSize} = useAppTheme();
  const {chapterNumber, isFirst, isLast} = row;
  const {portion} = row.group;

  return (
    <ChapterRow
      testID={`psalmsIndex.chapter.${chapterNumber}`}
      chapterNumber={chapterNumber}
      isFirst={isFirst}
      isLast={isLast}
      reservedWidth={SPACING.lg + targetSize}
      onPress={() =>
        navigation.navigate('Reader', {
          chapterNumber,
          verseNumber: portion.firstVerse,
        })
      }
      {...(portion.firstVerse && describeChapterPart(portion))}
    />
  );
}
