import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import AppNavigator from './AppNavigator';
import RecoveryScreen from './components/app/RecoveryScreen';
import StorageGate from './components/app/StorageGate';
import ThemeProvider from './components/app/ThemeProvider';
import PopupHost from './components/popups/PopupHost';
import {createAppStore} from './data/store/createAppStore';
import {useAppStateChange} from './hooks/useAppStateChange';
import {CalendarDayProvider} from './hooks/useCalendarDay';
import {ReminderSchedulingProvider} from './hooks/useReminderScheduling';
import {ServicesContext} from './hooks/useServices';

export default function App({services}) {
  const [{store, recoverStorage, flushStorage}] = useState(() =>
    createAppStore(services.storage),
  );

  // redux-persist writes from a timer, and Android stops timers in the background.
  useAppStateChange(flushStorage);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <StorageGate onRecover={recoverStorage}>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <CalendarDayProvider>
                    <ReminderSchedulingProvider>
                      <PopupHost>
                        <AppNavigator />
                      </PopupHost>
                    </ReminderSchedulingProvider>
                  </CalendarDayProvider>
                </ErrorBoundary>
              </StorageGate>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
