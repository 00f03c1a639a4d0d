import {I18n} from 'i18n-js';
import about from './translations/about.json';
import calendar from './translations/calendar.json';
import cities from './translations/cities.json';
import common from './translations/common.json';
import home from './translations/home.json';
import nameReading from './translations/nameReading.json';
import prayers from './translations/prayers.json';
import psalms from './translations/psalms.json';
import psalmsIndex from './translations/psalmsIndex.json';
import random from './translations/random.json';
import reader from './translations/reader.json';
import reminders from './translations/reminders.json';
import scripture from './translations/scripture.json';
import search from './translations/search.json';
import settings from './translations/settings.json';

const i18n = new I18n(
  {},
  {locale: 'he', defaultLocale: 'he', missingBehavior: 'error'},
);
// The constructor would deep-copy every string, which slows start-up.
i18n.translations = {
  he: {
    about,
    calendar,
    cities,
    common,
    home,
    nameReading,
    prayers,
    psalms,
    psalmsIndex,
    random,
    reader,
    reminders,
    scripture,
    search,
    settings,
  },
};

/** Returns the Hebrew text for `key`; `values.count` selects a plural form. */
export function translate(key, values) {
  return i18n.t(key, values);
}
