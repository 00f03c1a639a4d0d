import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Card from '../../components/lists/Card';
import Logo from '../../components/Logo';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatVerseSource} from '../../logic/psalms/psalmLabels';
import {getVerses} from '../../logic/psalms/verses';
import {SPACING} from '../../styles/tokens';

const VERSE = {bookId: 'Ps', chapterNumber: 108, verseNumber: 3};
// The height that the rest of the page and the verse take, at the base size.
const RESERVED_HEIGHT = 540;
const MIN_LOGO_SIZE = 56;
const MAX_LOGO_SIZE = 144;

/** Decoration. It is left out where it would push the choices off the screen. */
export default function LyreCard() {
  const {colors, scaleSize} = useAppTheme();
  const freeHeight = useSafeAreaFrame().height - scaleSize(RESERVED_HEIGHT);

  if (freeHeight < MIN_LOGO_SIZE) {
    return null;
  }
  return (
    <Card style={[styles.card, {backgroundColor: colors.hero}]}>
      <Logo size={Math.min(freeHeight, MAX_LOGO_SIZE)} />
      <View style={styles.texts}>
        <Text variant="scripture" color="onHero" isCentered>
          {getVerses(VERSE.chapterNumber)[VERSE.verseNumber - 1].text}
        </Text>
        <Text variant="label" color="heroAccent" isCentered>
          {formatVerseSource(VERSE)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
  },
  texts: {alignSelf: 'stretch', gap: SPACING.xs},
});
