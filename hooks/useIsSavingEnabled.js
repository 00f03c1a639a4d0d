import {useSelector} from 'react-redux';
import {selectIsSavingEnabled} from '../data/store/storageStatusSlice';

/**
 * Saving controls are disabled while this is false. Those that reading needs
 * (pinch, full screen, auto-scroll speed) and the home card stay enabled, and
 * replayEarlyActions keeps their changes.
 */
export function useIsSavingEnabled() {
  return useSelector(selectIsSavingEnabled);
}
