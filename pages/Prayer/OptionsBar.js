import {StyleSheet, View} from 'react-native';
import Chip from '../../components/buttons/Chip';
import Tag from '../../components/text/Tag';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {
  formatInsertOccasion,
  formatTiming,
} from '../../logic/prayers/insertLabels';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {formatRiteName} from '../../logic/prayers/riteLabels';
import {SPACING} from '../../styles/tokens';
import SettingChip from './SettingChip';

function formatInsertTag({id, timing}) {
  const occasion = formatInsertOccasion(id);
  return timing ? `${occasion} · ${formatTiming(timing)}` : occasion;
}

/** The rite and gender choices that change this prayer, and today's occasions. */
export default function OptionsBar({prayerId, activeInserts, onJumpToCount}) {
  const [rite] = useSetting('rite');
  const [gender] = useSetting('gender');
  const {hasRiteVariants, genderedRites, season} = getCatalogEntry(prayerId);

  return (
    <View style={styles.bar}>
      {hasRiteVariants && (
        <SettingChip settingName="rite" label={formatRiteName(rite)} />
      )}
      {genderedRites.includes(rite) && (
        <SettingChip
          settingName="gender"
          label={translate(`settings.gender.options.${gender}`)}
        />
      )}
      {season === 'omer' && (
        <Chip
          testID="prayer.jumpToCountButton"
          label={translate('prayers.omer.jumpToCount')}
          trailingIcon="arrow-down"
          onPress={onJumpToCount}
        />
      )}
      {activeInserts.map(insert => (
        <Tag
          key={insert.id}
          testID={`prayer.occasion.${insert.id}`}
          label={formatInsertTag(insert)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm - 2,
  },
});
