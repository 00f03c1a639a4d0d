import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/lists/ListRow';
import PrayerTextRow from '../../components/prayers/PrayerTextRow';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSetting} from '../../hooks/useSetting';
import {loadPrayer} from '../../logic/prayers/loadPrayer';
import {getCatalogEntry} from '../../logic/prayers/prayerCatalog';
import {resolvePrayer} from '../../logic/prayers/resolvePrayer';
import {RADIUS, SPACING} from '../../styles/tokens';

function PrayerText({prayerId}) {
  const [rite] = useSetting('rite');
  const [gender] = useSetting('gender');
  const rows = resolvePrayer(loadPrayer(prayerId), {rite, gender});

  return (
    <View testID={`reader.${prayerId}.text`} style={styles.text}>
      {rows.map(row => (
        <PrayerTextRow key={row.id} row={row} />
      ))}
    </View>
  );
}

/** The prayer before or after Psalms. Its text loads when the card expands. */
export default function PsalmsPrayerCard({prayerId}) {
  const {colors, targetSize} = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.outline},
      ]}>
      <ListRow
        testID={`reader.${prayerId}`}
        style={{
          backgroundColor: colors.primaryContainer,
          minHeight: targetSize,
        }}
        title={getCatalogEntry(prayerId).title}
        aria-expanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="primary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <PrayerText prayerId={prayerId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    marginVertical: SPACING.sm,
    overflow: 'hidden',
  },
  text: {paddingHorizontal: SPACING.sm},
});
