import {shallowEqual} from 'react-redux';
import IconButton from '../../components/buttons/IconButton';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {useSavedNames} from './useSavedNames';

/** Saves `entry`, or deletes it if it is saved with the same options. */
export default function SaveNameButton({entry}) {
  const {savedNames, saveEntry, deleteEntry} = useSavedNames();
  const isSavingEnabled = useIsSavingEnabled();
  const isSaved = savedNames.some(saved => shallowEqual(saved, entry));

  return (
    <IconButton
      testID="nameReading.saveButton"
      icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
      color="primary"
      label={translate(`nameReading.saved.${isSaved ? 'delete' : 'save'}`, {
        name: entry.name,
      })}
      isDisabled={!isSavingEnabled}
      onPress={() => (isSaved ? deleteEntry(entry) : saveEntry(entry))}
    />
  );
}
