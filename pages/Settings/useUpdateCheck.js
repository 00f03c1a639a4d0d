import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {UPDATE_URL} from '../../config';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {checkForUpdate} from '../../logic/updates/checkForUpdate';

/**
 * `outcome` is the `{status, message}` of the last check, and `release` the
 * result of the last successful one. Both start as null.
 */
export function useUpdateCheck() {
  const {device, network} = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const [release, setRelease] = useState(null);

  async function startCheck() {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    setOutcome(null);
    const result = await checkForUpdate({
      network,
      url: UPDATE_URL,
      installedVersion: device.getAppVersion(),
    });
    const {status, version} = result;
    const message = translate(`about.update.${status}`, {version});
    if (status !== 'offline') {
      setRelease(result);
    }
    setOutcome({status, message});
    setIsRunning(false);
    AccessibilityInfo.announceForAccessibility(message);
  }

  return {isRunning, outcome, release, startCheck};
}
