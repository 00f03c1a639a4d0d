import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {AUTO_SCROLL_SPEED} from '../../logic/settings/scales';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import Stepper from '../inputs/Stepper';

/** The speed control, shown while auto-scroll runs or is paused. */
export default function AutoScrollBar({onClose, testIDPrefix}) {
  const {colors} = useAppTheme();
  const [speedLevel, setSpeedLevel] = useSetting('autoScrollSpeed');

  return (
    <View style={[styles.bar, {borderColor: colors.outline}]}>
      <View style={[CONTENT_COLUMN, styles.controls]}>
        <View style={styles.speed}>
          <Stepper
            testID={`${testIDPrefix}.autoScrollSpeed`}
            label={translate('common.reading.autoScrollSpeed')}
            value={speedLevel}
            valueLabel={String(speedLevel)}
            range={AUTO_SCROLL_SPEED}
            onChange={setSpeedLevel}
          />
        </View>
        <IconButton
          testID={`${testIDPrefix}.closeAutoScrollButton`}
          icon="close"
          color="textMuted"
          label={translate('common.reading.closeAutoScroll')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  controls: {alignItems: 'center', flexDirection: 'row', padding: SPACING.sm},
  speed: {flex: 1, paddingHorizontal: SPACING.sm},
});
