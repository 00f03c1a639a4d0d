import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {registerReminderDelivery} from './data/store/reminderDelivery';
import appearance from './services/appearance';
import clock from './services/clock';
import device from './services/device';
import keepAwake from './services/keepAwake';
import links from './services/links';
import network from './services/network';
import notifications from './services/notifications';
import random from './services/random';
import splashScreen from './services/splashScreen';
import storage from './services/storage';
import TimePicker from './services/TimePicker';

const services = {
  appearance,
  clock,
  device,
  keepAwake,
  links,
  network,
  notifications,
  random,
  splashScreen,
  storage,
  TimePicker,
};

function Root() {
  return <App services={services} />;
}

registerReminderDelivery(services);
AppRegistry.registerComponent(appName, () => Root);
