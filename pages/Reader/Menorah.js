import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Stepper from '../../components/inputs/Stepper';
import Text from '../../components/text/Text';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import {
  MENORAH,
  MENORAH_CHAPTER_NUMBER,
} from '../../logic/psalms/menorahLayout';
import {getVerses} from '../../logic/psalms/verses';
import {SPACING} from '../../styles/tokens';
import MenorahShape from './MenorahShape';
import MenorahWords from './MenorahWords';
import {MENORAH_ZOOM, useMenorahZoom} from './useMenorahZoom';

const ASPECT_RATIO = MENORAH.width / MENORAH.height;
// The bars and rows around the menorah. Below MIN_HEIGHT it scrolls instead.
const RESERVED_HEIGHT = 356;
const MIN_HEIGHT = 440;

/** Chapter 67: its heading, then a verse on each branch. */
export default function Menorah() {
  const maxHeight = Math.max(
    MIN_HEIGHT,
    useSafeAreaFrame().height - RESERVED_HEIGHT,
  );
  const width = Math.min(
    useContentWidth() - 2 * SPACING.lg,
    maxHeight * ASPECT_RATIO,
  );
  const height = width / ASPECT_RATIO;
  const {zoom, changeZoom, zoomStyle, gesture} = useMenorahZoom(width, height);
  const unitSize = (width * zoom) / MENORAH.width;
  const [heading, ...verses] = getVerses(MENORAH_CHAPTER_NUMBER);

  return (
    <View style={styles.container}>
      <Text variant="scripture" isCentered>
        {heading.text}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          testID="reader.menorah"
          accessible
          role="img"
          aria-label={verses.map(verse => verse.text).join(' ')}
          collapsable={false}
          style={[styles.centered, styles.viewport, {height, width}]}>
          <Animated.View
            aria-hidden
            style={[
              styles.centered,
              {height: height * zoom, width: width * zoom},
              zoomStyle,
            ]}>
            {/* Android allocates a bitmap of an SVG's layout size. */}
            <View style={{transform: [{scale: zoom}]}}>
              <MenorahShape unitSize={width / MENORAH.width} />
            </View>
            <MenorahWords verses={verses} unitSize={unitSize} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Stepper
        testID="reader.menorahZoom"
        label={translate('reader.menorahSize')}
        value={zoom}
        range={MENORAH_ZOOM}
        onChange={changeZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingTop: SPACING.xs},
  centered: {alignItems: 'center', justifyContent: 'center'},
  viewport: {alignSelf: 'center', overflow: 'hidden'},
});
