import {translate} from '../localization/localization';

/** Returns the full name of `rite`: נוסח ספרד. */
export function formatRiteName(rite) {
  return translate('settings.rite.named', {
    rite: translate(`settings.rite.options.${rite}`),
  });
}
