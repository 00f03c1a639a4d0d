import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import TabBar from './components/layout/TabBar';
import {useAppTheme} from './hooks/useAppTheme';
import {useReminderPresses} from './hooks/useReminderPresses';
import HomePage from './pages/Home/HomePage';
import {BACK_GESTURE_WIDTH} from './styles/tokens';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

// Every page but Home is loaded when it is first opened.
const STACK_PAGE_LOADERS = {
  PsalmsIndex: () => require('./pages/PsalmsIndex/PsalmsIndexPage').default,
  Favorites: () => require('./pages/Favorites/FavoritesPage').default,
  Reader: () => require('./pages/Reader/ReaderPage').default,
  Prayers: () => require('./pages/Prayers/PrayersPage').default,
  Prayer: () => require('./pages/Prayer/PrayerPage').default,
  PrayerListEditor: () =>
    require('./pages/PrayerListEditor/PrayerListEditorPage').default,
  NameReading: () => require('./pages/NameReading/NameReadingPage').default,
  Random: () => require('./pages/Random/RandomPage').default,
  Reminders: () => require('./pages/Reminders/RemindersPage').default,
  CityPicker: () => require('./pages/CityPicker/CityPickerPage').default,
  WhatsNew: () => require('./pages/WhatsNew/WhatsNewPage').default,
  Credits: () => require('./pages/Credits/CreditsPage').default,
};

const renderTabBar = props => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomePage} />
      <Tab.Screen
        name="Search"
        getComponent={() => require('./pages/Search/SearchPage').default}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('./pages/Settings/SettingsPage').default}
      />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const {colors, dark, isMotionReduced} = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useReminderPresses(navigationRef, isReady);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors.background, dark],
  );
  const screenOptions = {
    animation: isMotionReduced ? 'none' : undefined,
    cardStyle: {flex: 1},
    gestureResponseDistance: BACK_GESTURE_WIDTH,
    headerShown: false,
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={navigationTheme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_PAGE_LOADERS).map(([name, loadPage]) => (
          <Stack.Screen key={name} name={name} getComponent={loadPage} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
