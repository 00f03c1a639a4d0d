import {StyleSheet, View} from 'react-native';
import {SETTING_OPTIONS} from '../../data/store/settingsSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {RADIUS} from '../../styles/tokens';
import RadioRow from '../lists/RadioRow';
import Sheet from '../popups/Sheet';

/** Edits one of SETTING_OPTIONS in a sheet that describes each option. */
export default function SettingSheet({
  settingName,
  isVisible,
  onClose,
  testIDPrefix,
}) {
  const {colors} = useAppTheme();
  const [selectedValue, setValue] = useSetting(settingName);
  const isSavingEnabled = useIsSavingEnabled();
  const testID = `${testIDPrefix}.${settingName}Sheet`;

  function selectValue(value) {
    setValue(value);
    onClose();
  }

  return (
    <Sheet
      testID={testID}
      title={translate(`settings.${settingName}.title`)}
      isVisible={isVisible}
      onClose={onClose}>
      <View role="radiogroup">
        {SETTING_OPTIONS[settingName].map(value => (
          <RadioRow
            key={value}
            testID={`${testID}.${value}`}
            title={translate(`settings.${settingName}.options.${value}`)}
            caption={translate(`settings.${settingName}.descriptions.${value}`)}
            isSelected={value === selectedValue}
            isDisabled={!isSavingEnabled}
            onPress={() => selectValue(value)}
            style={[
              styles.option,
              value === selectedValue && {
                backgroundColor: colors.primaryContainer,
              },
            ]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {borderRadius: RADIUS.control},
});
