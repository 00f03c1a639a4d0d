import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/buttons/Button';
import Card from '../../components/lists/Card';
import Text from '../../components/text/Text';
import {selectPortionRecords} from '../../data/store/progressSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useTodaysPortionKey} from '../../hooks/useTodaysPortionKey';
import {translate} from '../../logic/localization/localization';
import {
  getPortion,
  getPortionProgress,
} from '../../logic/progress/portionProgress';
import {getPortionSize} from '../../logic/psalms/portionSize';
import {
  formatPortionTitle,
  formatPosition,
} from '../../logic/psalms/psalmLabels';
import {SPACING} from '../../styles/tokens';
import ProgressRing from './ProgressRing';

// In a narrower column the title shrinks, so that its range stays on one line.
const FULL_TITLE_WIDTH = 390;

function formatPortionSize(portion) {
  const {chapterCount, verseCount, minuteCount} = getPortionSize(portion);
  const extent =
    chapterCount > 1
      ? translate('psalms.chapterCount', {count: chapterCount})
      : translate('psalms.verseCount', {count: verseCount});
  return `${extent} · ${translate('home.duration', {minutes: minuteCount})}`;
}

function getButtonLabel({isComplete, resumePosition}) {
  if (resumePosition) {
    return translate('home.resume', {position: formatPosition(resumePosition)});
  }
  return translate(isComplete ? 'home.readAgain' : 'home.read');
}

export default function DailyPortionCard() {
  const navigation = useNavigation();
  const {display, interfaceTextScale} = useAppTheme();
  const titleScale =
    interfaceTextScale * Math.min(1, display.contentWidth / FULL_TITLE_WIDTH);
  const portionKey = useTodaysPortionKey();
  const portionRecords = useSelector(selectPortionRecords);
  const portion = getPortion(portionKey);
  const progress = getPortionProgress(portionRecords, portionKey);

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {translate('home.todaysPsalms', {
              plan: translate(`psalms.plans.${portionKey.plan}`),
            })}
          </Text>
          <Text
            testID="home.dailyPortion"
            role="heading"
            variant="display"
            scale={titleScale}>
            {formatPortionTitle(portion)}
          </Text>
          <Text
            testID="home.portionCaption"
            variant="label"
            color={progress.isComplete ? 'primary' : 'textMuted'}>
            {progress.isComplete
              ? translate('home.completed')
              : formatPortionSize(portion)}
          </Text>
        </View>
        <ProgressRing progress={progress} />
      </View>
      <Button
        testID="home.readButton"
        variant={progress.isComplete ? 'tonal' : 'filled'}
        icon="book-open-page-variant-outline"
        label={getButtonLabel(progress)}
        onPress={() => navigation.navigate('Reader', portionKey)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1},
});
