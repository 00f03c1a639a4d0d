import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

// The default reachability check sends requests to a third-party address.
NetInfo.configure({reachabilityShouldRun: () => false});

export default {
  async isConnected() {
    const {isConnected} = await NetInfo.fetch();
    // null means unknown, in which case the request itself decides.
    return isConnected !== false;
  },

  async fetchJson(url, timeoutMs) {
    const response = await axios.get(url, {
      timeout: timeoutMs,
      headers: {'Cache-Control': 'no-cache'},
      withCredentials: false,
    });
    return response.data;
  },
};
