import {Linking, Platform, Share} from 'react-native';
import {APP_STORE_URL, PLAY_STORE_URL} from '../config';

const isIos = Platform.OS === 'ios';

/** Each method rejects if the device has no app that handles the request. */
export default {
  openStorePage() {
    return Linking.openURL(isIos ? APP_STORE_URL : PLAY_STORE_URL);
  },

  openReviewPage() {
    return Linking.openURL(
      isIos ? `${APP_STORE_URL}?action=write-review` : PLAY_STORE_URL,
    );
  },

  composeEmail(address, subject) {
    return Linking.openURL(
      `mailto:${address}?subject=${encodeURIComponent(subject)}`,
    );
  },

  shareText(message) {
    return Share.share({message});
  },
};
