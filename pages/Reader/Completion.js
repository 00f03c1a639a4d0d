import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import Logo from '../../components/Logo';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {getPortion} from '../../logic/progress/portionProgress';
import {getPositionAfterPortion} from '../../logic/psalms/portionSize';
import {
  formatPortionTitle,
  formatPosition,
} from '../../logic/psalms/psalmLabels';
import {getVerses} from '../../logic/psalms/verses';
import {RADIUS, SPACING} from '../../styles/tokens';
import {ReaderContext} from './ReaderContext';
import UnreadChaptersBanner from './UnreadChaptersBanner';

/** The page after a reading's last chapter. */
export default function Completion() {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const {reading} = useContext(ReaderContext);
  const {
    portionKey,
    chapterNumbers,
    title = translate('psalms.title'),
  } = reading;
  const portion = portionKey && getPortion(portionKey);
  const nextPosition = portion && getPositionAfterPortion(portion);
  const extent = portion
    ? formatPortionTitle(portion)
    : translate('psalms.chapterCount', {count: chapterNumbers.length});
  const closingVerse = getVerses(19).at(-1);

  return (
    <View testID="reader.completion" style={styles.container}>
      <View style={[styles.card, {backgroundColor: colors.hero}]}>
        <Logo size={88} />
        <View>
          <Text role="heading" variant="display" color="onHero" isCentered>
            {translate('reader.completion.title')}
          </Text>
          <Text color="heroAccent" isCentered>
            {`${title} · ${extent}`}
          </Text>
        </View>
        <Text variant="scripture" color="onHero" isCentered>
          {closingVerse.text}
        </Text>
      </View>
      {portionKey && <UnreadChaptersBanner portionKey={portionKey} />}
      <Button
        testID="reader.homeButton"
        icon="home-outline"
        label={translate('reader.completion.home')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
      />
      {nextPosition && (
        <Button
          testID="reader.continueButton"
          variant="tonal"
          label={translate('reader.continueTo', {
            position: formatPosition(nextPosition),
          })}
          onPress={() => navigation.replace('Reader', nextPosition)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.md, paddingTop: SPACING.sm},
  card: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl + SPACING.lg,
  },
});
