import {StyleSheet, View} from 'react-native';
import Tag from '../../components/text/Tag';
import Text from '../../components/text/Text';
import {translate} from '../../logic/localization/localization';
import {formatNumeralRange} from '../../logic/psalms/psalmLabels';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/tokens';
import CompletionCheckbox from './CompletionCheckbox';

export default function GroupHeader({row: {group, groupIndex}}) {
  const {title, portion, portionKey, isToday} = group;
  const testID = `psalmsIndex.group.${groupIndex + 1}`;

  return (
    <View testID={testID} style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="label" color="textMuted">
          {formatNumeralRange(portion.firstChapter, portion.lastChapter)}
        </Text>
        {isToday && <Tag label={translate('psalmsIndex.today')} />}
      </View>
      {portionKey && (
        <CompletionCheckbox testID={`${testID}.checkbox`} group={group} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    paddingStart: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  titles: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.xs,
  },
});
