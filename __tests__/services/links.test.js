import {Linking, Platform} from 'react-native';
import {APP_STORE_URL, PLAY_STORE_URL} from '../../config';
import links from '../../services/links';

test("opens the review page of the platform's store", async () => {
  await links.openReviewPage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? `${APP_STORE_URL}?action=write-review`
      : PLAY_STORE_URL,
  );
});

test('percent-encodes the subject of an email', async () => {
  await links.composeEmail('contact@kinor.example', 'א & b');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:contact@kinor.example?subject=%D7%90%20%26%20b',
  );
});
