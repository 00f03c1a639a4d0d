import {StyleSheet, View} from 'react-native';
import {formatInsertTitle} from '../../logic/prayers/insertLabels';
import {SPACING} from '../../styles/tokens';
import Ornament from '../Ornament';
import DatedCard from './DatedCard';
import PrayerNote from './PrayerNote';
import PrayerParagraph from './PrayerParagraph';

/** A heading, instruction, insert or paragraph from `groupInsertRows`. */
export default function PrayerTextRow({row}) {
  switch (row.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <PrayerNote
            role="heading"
            variant="heading"
            color="primary"
            isCentered>
            {row.text}
          </PrayerNote>
          <Ornament />
        </View>
      );
    case 'instruction':
      return <PrayerNote>{row.text}</PrayerNote>;
    case 'insert':
      return (
        <DatedCard
          testID={`prayer.insert.${row.id}`}
          title={formatInsertTitle(row)}
          icon={row.timing ? 'weather-sunset-down' : undefined}
          isTinted={row.insertIds.length > 0}>
          {row.rows.map(innerRow => (
            <PrayerTextRow key={innerRow.id} row={innerRow} />
          ))}
        </DatedCard>
      );
    default:
      return <PrayerParagraph row={row} />;
  }
}

const styles = StyleSheet.create({
  heading: {paddingBottom: SPACING.sm, paddingTop: SPACING.xs},
});
