import {Keyboard, StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionTitle from '../../components/text/SectionTitle';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {NAME_OPTIONS} from '../../logic/psalms/nameReading';
import {SPACING} from '../../styles/tokens';
import {useSavedNames} from './useSavedNames';

function formatOptions(entry) {
  return NAME_OPTIONS.filter(option => entry[option])
    .map(option => translate(`nameReading.options.${option}`))
    .join(' · ');
}

/** What the page shows below an empty name field. */
export default function SavedNames({onOpen}) {
  const {savedNames, deleteEntry} = useSavedNames();
  const isSavingEnabled = useIsSavingEnabled();

  function openEntry(entry) {
    Keyboard.dismiss();
    onOpen(entry);
  }

  if (savedNames.length === 0) {
    return (
      <EmptyState
        testID="nameReading.empty"
        icon="account-heart-outline"
        title={translate('nameReading.empty.title')}
        message={translate('nameReading.empty.message')}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{translate('nameReading.saved.title')}</SectionTitle>
      <RowGroup>
        {savedNames.map((entry, index) => (
          <View key={entry.name} style={styles.row}>
            <ListRow
              testID={`nameReading.savedName.${index}`}
              icon="bookmark-outline"
              title={entry.name}
              caption={formatOptions(entry)}
              trailing={null}
              onPress={() => openEntry(entry)}
              style={styles.name}
            />
            <IconButton
              testID={`nameReading.deleteButton.${index}`}
              icon="trash-can-outline"
              color="textMuted"
              label={translate('nameReading.saved.delete', {name: entry.name})}
              isDisabled={!isSavingEnabled}
              onPress={() => deleteEntry(entry)}
            />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  row: {alignItems: 'center', flexDirection: 'row', paddingEnd: SPACING.xs},
  name: {flex: 1, paddingEnd: 0},
});
