import {SETTING_OPTIONS} from '../../data/store/settingsSlice';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import SegmentedControl from '../inputs/SegmentedControl';

/** Edits one of SETTING_OPTIONS with a segmented control. */
export default function SettingSegments({settingName, testIDPrefix}) {
  const [selectedValue, setValue] = useSetting(settingName);
  const isSavingEnabled = useIsSavingEnabled();
  const options = SETTING_OPTIONS[settingName].map(value => ({
    value,
    label: translate(`settings.${settingName}.options.${value}`),
  }));

  return (
    <SegmentedControl
      testID={`${testIDPrefix}.${settingName}`}
      options={options}
      value={selectedValue}
      isDisabled={!isSavingEnabled}
      onChange={setValue}
    />
  );
}
