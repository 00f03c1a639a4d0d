import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {updateSettings} from '../data/store/settingsSlice';

/** Returns `[value, setValue]` for one stored setting. */
export function useSetting(settingName) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[settingName]);
  const setValue = useCallback(
    newValue => dispatch(updateSettings({[settingName]: newValue})),
    [dispatch, settingName],
  );
  return [value, setValue];
}
