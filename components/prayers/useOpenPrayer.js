import {useNavigation} from '@react-navigation/native';
import {NAME_READING_ID} from '../../logic/prayers/prayerCatalog';

/** Returns `openPrayer(prayerId)` for any entry of the prayer list. */
export function useOpenPrayer() {
  const navigation = useNavigation();

  return prayerId =>
    prayerId === NAME_READING_ID
      ? navigation.navigate('NameReading')
      : navigation.navigate('Prayer', {prayerId});
}
