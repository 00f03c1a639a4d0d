import {useDispatch, useSelector} from 'react-redux';
import {
  MAX_SAVED_NAME_COUNT,
  deleteName,
  saveName,
  selectSavedNames,
} from '../../data/store/savedNamesSlice';
import {useToast} from '../../hooks/useToast';
import {translate} from '../../logic/localization/localization';

export function useSavedNames() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const savedNames = useSelector(selectSavedNames);
  const findSavedIndex = entry =>
    savedNames.findIndex(({name}) => name === entry.name);

  function saveEntry(entry) {
    const isNew = findSavedIndex(entry) === -1;
    if (isNew && savedNames.length >= MAX_SAVED_NAME_COUNT) {
      const limit = MAX_SAVED_NAME_COUNT;
      showToast(translate('nameReading.saved.full', {limit}));
      return;
    }
    dispatch(saveName(entry));
    showToast(translate('nameReading.saved.added', {name: entry.name}));
  }

  function deleteEntry(entry) {
    const index = findSavedIndex(entry);
    dispatch(deleteName(entry.name));
    showToast(translate('nameReading.saved.deleted', {name: entry.name}), {
      label: translate('nameReading.saved.undo'),
      onPress: () => dispatch(saveName({...entry, index})),
    });
  }

  return {savedNames, saveEntry, deleteEntry};
}
