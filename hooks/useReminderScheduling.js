import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {getReminderInputs} from '../data/store/reminderInputs';
import {setScheduledIds} from '../data/store/reminderSettingsSlice';
import {selectIsSavingEnabled} from '../data/store/storageStatusSlice';
import {createReminderScheduler} from '../logic/reminders/reminderScheduler';
import {useAppStateChange} from './useAppStateChange';
import {useClockSnapshot} from './useClockSnapshot';
import {useServices} from './useServices';

const ReminderSchedulingContext = createContext(null);

function selectPlanDependencies(state) {
  const {scheduledIds, ...choices} = state.reminderSettings;
  return {
    ...choices,
    cityId: state.settings.cityId,
    isLoaded: selectIsSavingEnabled(state),
  };
}

/** Keeps the pending notifications equal to the plan while the app is open. */
export function ReminderSchedulingProvider({children}) {
  const services = useServices();
  const {device, notifications} = services;
  const store = useStore();
  const planDependencies = useSelector(selectPlanDependencies, shallowEqual);
  const timeZone = useClockSnapshot(device.getTimeZone);
  const [hasFailed, setHasFailed] = useState(false);
  const [runScheduler] = useState(() =>
    createReminderScheduler(notifications, () =>
      selectIsSavingEnabled(store.getState())
        ? getReminderInputs(store.getState(), services)
        : null,
    ),
  );

  const rescheduleReminders = useCallback(async () => {
    try {
      const ids = await runScheduler();
      if (ids !== null) {
        store.dispatch(setScheduledIds(ids));
      }
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }, [runScheduler, store]);

  useEffect(() => {
    rescheduleReminders();
  }, [rescheduleReminders, planDependencies, timeZone]);

  useAppStateChange(isActive => isActive && rescheduleReminders());

  // Runs after the refill from storage, which can lag behind the store.
  useEffect(
    () => notifications.subscribeToDeliveries(rescheduleReminders),
    [notifications, rescheduleReminders],
  );

  const scheduling = useMemo(
    () => ({hasFailed, rescheduleReminders}),
    [hasFailed, rescheduleReminders],
  );

  return (
    <ReminderSchedulingContext value={scheduling}>
      {children}
    </ReminderSchedulingContext>
  );
}

/** Returns `{hasFailed, rescheduleReminders}`; `hasFailed` is for the last run. */
export function useReminderScheduling() {
  return useContext(ReminderSchedulingContext);
}
