import {useNavigation} from '@react-navigation/native';
import {useCitySummary} from '../../hooks/useCitySummary';
import {translate} from '../../logic/localization/localization';
import ListRow from '../lists/ListRow';

/** Shows the chosen city with today's sunset, and opens the city picker. */
export default function CityRow({testID}) {
  const navigation = useNavigation();
  const {name, caption} = useCitySummary();

  return (
    <ListRow
      testID={testID}
      icon="map-marker-outline"
      title={translate('cities.rowTitle')}
      value={name}
      caption={caption}
      onPress={() => navigation.navigate('CityPicker')}
    />
  );
}
