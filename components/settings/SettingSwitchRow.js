import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import SwitchRow from '../lists/SwitchRow';

/** Edits a boolean setting. */
export default function SettingSwitchRow({
  settingName,
  testIDPrefix,
  ...rowProps
}) {
  const [isOn, setIsOn] = useSetting(settingName);
  const isSavingEnabled = useIsSavingEnabled();

  return (
    <SwitchRow
      testID={`${testIDPrefix}.${settingName}`}
      title={translate(`settings.${settingName}.title`)}
      isOn={isOn}
      isDisabled={!isSavingEnabled}
      onChange={setIsOn}
      {...rowProps}
    />
  );
}
