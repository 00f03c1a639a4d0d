import {useEffect} from 'react';
import {useServices} from './useServices';

/** Opens the portion of a pressed reminder, or Home if it names none. */
export function useReminderPresses(navigationRef, isNavigationReady) {
  const {notifications} = useServices();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    return notifications.subscribeToPresses(target => {
      const readerRoutes = target ? [{name: 'Reader', params: target}] : [];
      // Unlike navigate, a reset also closes any open sheet.
      navigationRef.resetRoot({routes: [{name: 'Tabs'}, ...readerRoutes]});
    });
  }, [isNavigationReady, navigationRef, notifications]);
}
