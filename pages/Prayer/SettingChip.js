import {useState} from 'react';
import Chip from '../../components/buttons/Chip';
import SettingSheet from '../../components/settings/SettingSheet';

/** Shows the current rite or gender form, and opens its sheet. */
export default function SettingChip({settingName, label}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Chip
        testID={`prayer.${settingName}Button`}
        label={label}
        trailingIcon="menu-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <SettingSheet
        testIDPrefix="prayer"
        settingName={settingName}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
