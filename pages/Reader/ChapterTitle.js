import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Ornament from '../../components/Ornament';
import Tag from '../../components/text/Tag';
import Text from '../../components/text/Text';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {getChapter} from '../../logic/psalms/chapters';
import {formatPortionTitle} from '../../logic/psalms/psalmLabels';
import {SPACING} from '../../styles/tokens';
import {ReaderContext} from './ReaderContext';

export default function ChapterTitle() {
  const {chapterNumber, reading} = useContext(ReaderContext);
  const [showSubtitles] = useSetting('showSubtitles');
  const {subtitle, groups, topics} = getChapter(chapterNumber);
  const title = formatPortionTitle({
    firstChapter: chapterNumber,
    lastChapter: chapterNumber,
    firstVerse: reading.firstVerse,
    lastVerse: reading.lastVerse,
  });
  const tagLabels = [
    ...groups.map(groupId => translate(`psalms.groups.${groupId}`)),
    ...topics.map(topicId => translate(`psalms.topics.${topicId}`)),
  ];

  return (
    <View style={styles.container}>
      <Text testID="reader.title" role="heading" variant="display" isCentered>
        {title}
      </Text>
      {showSubtitles && (
        <Text testID="reader.subtitle" color="textMuted" isCentered>
          {subtitle}
        </Text>
      )}
      <View style={styles.tags}>
        {tagLabels.map(label => (
          <Tag key={label} label={label} />
        ))}
      </View>
      <Ornament />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: SPACING.sm},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm - 2,
    justifyContent: 'center',
    paddingBottom: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
