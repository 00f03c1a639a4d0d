import {useMemo, useState} from 'react';
import {useToast} from '../../hooks/useToast';
import {translate} from '../../logic/localization/localization';
import {applyNameInput} from '../../logic/psalms/nameInput';

const EMPTY_ENTRY = {name: '', hasKeraSatan: false, hasNeshama: false};

/**
 * Holds the form. `entry` is its value, in the shape of a saved name.
 * `openCount` grows when a saved name opens, so that it starts at the top.
 */
export function useNameEntry() {
  const showToast = useToast();
  const [draft, setDraft] = useState(EMPTY_ENTRY);
  const [validationError, setValidationError] = useState(null);
  const [openCount, setOpenCount] = useState(0);
  const entry = useMemo(() => ({...draft, name: draft.name.trim()}), [draft]);

  function changeText(text) {
    const input = applyNameInput(draft.name, text);
    setDraft({...draft, name: input.name});
    setValidationError(input.validationError);
    if (input.hasRemovedCharacters) {
      showToast(translate('nameReading.removedCharacters'));
    }
  }

  function replaceEntry(newEntry) {
    setDraft(newEntry);
    setValidationError(null);
  }

  function openEntry(savedEntry) {
    replaceEntry(savedEntry);
    setOpenCount(openCount + 1);
  }

  return {
    entry,
    text: draft.name,
    validationError,
    openCount,
    changeText,
    openEntry,
    clearEntry: () => replaceEntry(EMPTY_ENTRY),
    toggleOption: option => setDraft({...draft, [option]: !draft[option]}),
  };
}
