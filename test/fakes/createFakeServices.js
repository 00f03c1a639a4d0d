import {createFakeDevice} from './createFakeDevice';
import {createFakeLinks} from './createFakeLinks';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakeStorage} from './createFakeStorage';
import FakeTimePicker from './FakeTimePicker';

/** A clock that stands still until `setNow` moves it. */
function createFakeClock(initialTime) {
  let time = initialTime;
  return {
    getNow: () => new Date(time),
    setNow(newTime) {
      time = newTime;
    },
  };
}

function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activate: tag => activeTags.add(tag),
    deactivate: tag => activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  };
}

export function createFakeServices({now, timeZone, storedItems}) {
  return {
    appearance: {setColorScheme: jest.fn()},
    clock: createFakeClock(now),
    device: createFakeDevice({timeZone}),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    random: {getRandomNumber: jest.fn(() => 0)},
    splashScreen: {hide: jest.fn()},
    storage: createFakeStorage(storedItems),
    TimePicker: FakeTimePicker,
  };
}
