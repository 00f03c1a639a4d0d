import './enableRtl';
import './enableFontScale';
import './enableLongPressDrag';
import './enableUnscaledListMeasurement';
import {AppRegistry, StyleSheet, View} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import clock from './standIns/clock';
import device from './standIns/device';
import links from './standIns/links';
import network from './standIns/network';
import notifications from './standIns/notifications';
import storage from './standIns/storage';
import TimePicker from './standIns/TimePicker';

const rootElement = document.getElementById('root');

const services = {
  appearance: {
    setColorScheme: scheme =>
      rootElement.style.setProperty('color-scheme', scheme),
  },
  clock,
  device,
  keepAwake: {activate() {}, deactivate() {}},
  links,
  network,
  notifications,
  random: {getRandomNumber: Math.random},
  splashScreen: {hide: () => rootElement.classList.remove('splash')},
  storage,
  TimePicker,
};

function Preview() {
  return (
    <View dir="rtl" style={styles.frame}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});

AppRegistry.registerComponent(appName, () => Preview);
AppRegistry.runApplication(appName, {rootTag: rootElement});
