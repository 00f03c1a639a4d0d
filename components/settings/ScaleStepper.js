import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {TEXT_SCALE, UI_SCALE} from '../../logic/settings/scales';
import Stepper from '../inputs/Stepper';

const RANGES = {textScale: TEXT_SCALE, uiScale: UI_SCALE};

/** Edits the setting textScale or uiScale. */
export default function ScaleStepper({settingName, testIDPrefix}) {
  const [scale, setScale] = useSetting(settingName);
  const isSavingEnabled = useIsSavingEnabled();

  return (
    <Stepper
      testID={`${testIDPrefix}.${settingName}`}
      label={translate(`settings.${settingName}.title`)}
      value={scale}
      range={RANGES[settingName]}
      isDisabled={!isSavingEnabled}
      onChange={setScale}
    />
  );
}
