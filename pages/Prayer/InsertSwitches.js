import {StyleSheet} from 'react-native';
import RowGroup from '../../components/lists/RowGroup';
import SwitchRow from '../../components/lists/SwitchRow';
import Text from '../../components/text/Text';
import {translate} from '../../logic/localization/localization';
import {
  formatInsertOccasion,
  formatTiming,
} from '../../logic/prayers/insertLabels';
import {SPACING} from '../../styles/tokens';

/** Switches each insert on or off for this reading only. */
export default function InsertSwitches({reading}) {
  const {activeInserts, availableChoices, choices, updateChoices} = reading;

  function overrideInsert(insertId, isOn) {
    updateChoices({
      insertOverrides: {...choices.insertOverrides, [insertId]: isOn},
    });
  }

  return (
    <>
      <Text variant="label" color="textMuted" style={styles.hint}>
        {translate('prayers.contents.insertsHint')}
      </Text>
      <RowGroup>
        {availableChoices.insertIds.map(insertId => {
          const insert = activeInserts.find(({id}) => id === insertId);
          return (
            <SwitchRow
              key={insertId}
              testID={`prayer.insertSwitch.${insertId}`}
              title={formatInsertOccasion(insertId)}
              caption={insert?.timing && formatTiming(insert.timing)}
              isOn={insert !== undefined}
              onChange={isOn => overrideInsert(insertId, isOn)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: SPACING.xs},
});
