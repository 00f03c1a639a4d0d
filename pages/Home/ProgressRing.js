import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import Icon from '../../components/Icon';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';

const RING_SIZE = 64;
const RING_RADIUS = 29;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export default function ProgressRing({
  progress: {readCount, chapterCount, isComplete},
}) {
  const {colors, scaleSize, uiScale} = useAppTheme();
  const size = scaleSize(RING_SIZE);

  return (
    <View
      testID="home.progress"
      accessible
      role="progressbar"
      aria-label={translate('home.progress')}
      aria-valuetext={translate('common.countOfTotal', {
        count: readCount,
        total: chapterCount,
      })}>
      <Svg
        width={size}
        height={size}
        viewBox="-32 -32 64 64"
        fill="none"
        strokeWidth={5}>
        <Circle r={RING_RADIUS} stroke={colors.primaryContainer} />
        {readCount > 0 && (
          <Circle
            r={RING_RADIUS}
            stroke={colors.primary}
            strokeDasharray={[
              (CIRCUMFERENCE * readCount) / chapterCount,
              CIRCUMFERENCE,
            ]}
            strokeLinecap="round"
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {isComplete ? (
          <Icon name="check" color="primary" size={30} />
        ) : (
          <Text variant="label" isCentered scale={uiScale}>
            {`${readCount}/${chapterCount}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});
