import {StyleSheet, View} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {TEXT_SCALE} from '../../logic/settings/scales';
import {SPACING} from '../../styles/tokens';
import Button from '../buttons/Button';
import Sheet from '../popups/Sheet';
import ScaleStepper from '../settings/ScaleStepper';
import SettingSegments from '../settings/SettingSegments';
import SettingSwitchRow from '../settings/SettingSwitchRow';
import ThemePicker from '../settings/ThemePicker';

export default function DisplaySheet({isVisible, onResetTextSize, onClose}) {
  const [textScale] = useSetting('textScale');

  return (
    <Sheet
      testID="displaySheet"
      title={translate('common.reading.display')}
      isVisible={isVisible}
      onClose={onClose}
      headerAction={
        <Button
          testID="displaySheet.resetButton"
          variant="text"
          label={translate('common.reading.resetTextSize')}
          isDisabled={textScale === TEXT_SCALE.base}
          onPress={onResetTextSize}
        />
      }>
      <View style={styles.controls}>
        <ThemePicker testIDPrefix="displaySheet" />
        <ScaleStepper testIDPrefix="displaySheet" settingName="textScale" />
        <SettingSegments testIDPrefix="displaySheet" settingName="align" />
      </View>
      <View style={styles.switches}>
        <SettingSwitchRow
          testIDPrefix="displaySheet"
          settingName="showSubtitles"
        />
        <SettingSwitchRow
          testIDPrefix="displaySheet"
          settingName="showOpenClose"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.lg},
  switches: {marginHorizontal: -SPACING.md},
});
