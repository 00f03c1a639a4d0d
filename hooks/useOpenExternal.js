import {translate} from '../logic/localization/localization';
import {useToast} from './useToast';

/**
 * Returns `openExternal(targetId, open, values)`, which calls `open` and shows
 * the toast of `targetId` if no app handles it.
 */
export function useOpenExternal() {
  const showToast = useToast();

  return async function openExternal(targetId, open, values) {
    try {
      await open();
    } catch {
      showToast(translate(`about.cannotOpen.${targetId}`, values));
    }
  };
}
