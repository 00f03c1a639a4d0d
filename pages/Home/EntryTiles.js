import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import IconBadge from '../../components/IconBadge';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

const MIN_TILE_WIDTH = 136;
const ENTRIES = [
  {id: 'psalms', routeName: 'PsalmsIndex', icon: 'book-open-variant'},
  {id: 'prayers', routeName: 'Prayers', icon: 'script-text-outline'},
  {id: 'nameReading', routeName: 'NameReading', icon: 'abjad-hebrew'},
  {id: 'random', routeName: 'Random', icon: 'shuffle-variant'},
];

export default function EntryTiles() {
  const navigation = useNavigation();
  const {cardStyle, scaleSize} = useAppTheme();
  const [riteId] = useSetting('rite');
  const rite = translate(`settings.rite.options.${riteId}`);

  return (
    <View style={styles.grid}>
      {ENTRIES.map(({id, routeName, icon}) => {
        const title = translate(`home.entries.${id}.title`);
        const caption = translate(`home.entries.${id}.caption`, {rite});
        return (
          <Touchable
            key={id}
            testID={`home.${id}Button`}
            label={`${title}, ${caption}`}
            onPress={() => navigation.navigate(routeName)}
            style={[
              styles.tile,
              cardStyle,
              {flexBasis: scaleSize(MIN_TILE_WIDTH)},
            ]}>
            <IconBadge name={icon} />
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
  },
  title: {marginTop: SPACING.sm},
});
