import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import DivisionList from './DivisionList';
import {DIVISIONS} from './indexRows';

const DIVISION_OPTIONS = DIVISIONS.map(value => ({
  value,
  label: translate(`psalmsIndex.divisions.${value}`),
}));

export default function PsalmsIndexPage({navigation}) {
  const [plan] = useSetting('plan');
  const [division, setDivision] = useState(plan);

  return (
    <Screen testID="psalmsIndex">
      <Header testIDPrefix="psalmsIndex" title={translate('psalms.title')}>
        <IconButton
          testID="psalmsIndex.favoritesButton"
          icon="star-outline"
          label={translate('psalms.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
      </Header>
      <View style={[CONTENT_COLUMN, styles.divisions]}>
        <SegmentedControl
          testID="psalmsIndex.division"
          options={DIVISION_OPTIONS}
          value={division}
          onChange={setDivision}
        />
      </View>
      <DivisionList key={division} division={division} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  divisions: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg},
});
