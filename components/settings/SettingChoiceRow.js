import {useState} from 'react';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import ListRow from '../lists/ListRow';
import SettingSheet from './SettingSheet';

/** Shows the value of one of SETTING_OPTIONS and opens its sheet. */
export default function SettingChoiceRow({settingName, icon, testIDPrefix}) {
  const [value] = useSetting(settingName);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        testID={`${testIDPrefix}.${settingName}`}
        icon={icon}
        title={translate(`settings.${settingName}.title`)}
        value={translate(`settings.${settingName}.options.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <SettingSheet
        testIDPrefix={testIDPrefix}
        settingName={settingName}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
