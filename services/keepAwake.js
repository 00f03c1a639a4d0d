import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

// On Android both calls reject once the activity is destroyed, and its window
// no longer needs the flag.
function ignoreMissingActivity() {}

export default {
  activate: tag => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
  deactivate: tag => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
};
