import {useSelector} from 'react-redux';
import {selectIsSavingEnabled} from '../data/store/storageStatusSlice';

/** A control that changes stored data is disabled while this is false. */
export function useIsSavingEnabled() {
  return useSelector(selectIsSavingEnabled);
}
