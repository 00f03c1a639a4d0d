import device from './device';
import {getScenario} from './scenario';

const REPLY_DELAY_MS = 400;
const NEWER_REPLY = {
  latest: '1.4.0',
  notes: 'נוספו ערים לרשימת הערים.\nתוקן הניקוד בכמה תפילות.',
};

/** Sends nothing. The query parameter `update` is newer, offline or slow. */
export default {
  isConnected: async () => getScenario('update') !== 'offline',

  fetchJson(url, timeoutMs) {
    const scenario = getScenario('update');
    const reply =
      scenario === 'newer' ? NEWER_REPLY : {latest: device.getAppVersion()};
    return new Promise((resolve, reject) => {
      if (scenario === 'slow') {
        setTimeout(reject, timeoutMs, new Error(`Timeout: url=${url}`));
      } else {
        setTimeout(resolve, REPLY_DELAY_MS, reply);
      }
    });
  },
};
