import {REHYDRATE} from 'redux-persist';

const EARLY_ACTION_PATTERN = /^(progress|settings)\//;

/**
 * Redux middleware. Reading and pinching work before a slow read finishes, so
 * their actions are applied again on top of the stored state when it arrives.
 */
export function replayEarlyActions({dispatch}) {
  const earlyActions = [];
  let isRehydrated = false;

  return next => action => {
    const result = next(action);
    if (action.type === REHYDRATE) {
      isRehydrated = true;
      earlyActions.splice(0).forEach(earlyAction => dispatch(earlyAction));
    } else if (!isRehydrated && EARLY_ACTION_PATTERN.test(action.type)) {
      earlyActions.push(action);
    }
    return result;
  };
}
