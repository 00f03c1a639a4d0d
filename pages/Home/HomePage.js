import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Screen from '../../components/layout/Screen';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {SPACING} from '../../styles/tokens';
import DailyPortionCard from './DailyPortionCard';
import EntryTiles from './EntryTiles';
import FavoriteChapters from './FavoriteChapters';
import Hero from './Hero';
import SeasonalCards from './SeasonalCards';
import SuggestedReadings from './SuggestedReadings';

const HERO_OVERLAP = 36;

export default function HomePage() {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const width = useContentWidth();

  return (
    <Screen testID="home" hasHero>
      <View style={{backgroundColor: colors.hero, height: insets.top}} />
      <ScrollView bounces={false}>
        <View style={[styles.heroBand, {backgroundColor: colors.hero}]}>
          <View style={{width}}>
            <Hero />
          </View>
        </View>
        <View style={[styles.body, {width}]}>
          <DailyPortionCard />
          <SeasonalCards />
          <SuggestedReadings />
          <EntryTiles />
          <FavoriteChapters />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heroBand: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingBottom: HERO_OVERLAP,
  },
  body: {
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: -HERO_OVERLAP,
    padding: SPACING.lg,
    paddingTop: 0,
  },
});
