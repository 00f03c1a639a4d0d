import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

const IN_JERUSALEM = {
  now: '2026-12-10T10:00:00+02:00',
  settings: {cityId: 'jerusalem'},
};
const REMINDERS_ON = {dailyOn: true, monthStartOn: true, time: '07:30'};
const FULL_MESSAGE =
  'לומר היום שלושה פרקי תהילים לרפואת שרה בת רחל ולהצלחת הנכדים בלימודים, ואחר כך להתקשר לדודה מרים ולשאול מה שלומה ושלומם.';

const createTapStep =
  (...testIDs) =>
  page =>
    tapControls(page, ...testIDs);
const createFillStep = (testID, text) => page =>
  page.getByTestId(testID).fill(text);
const scrollTo = testID => page =>
  page
    .getByTestId(testID)
    .evaluate(element => element.scrollIntoView({block: 'center'}));
/** Sets the query parameters that the stand-ins read. */
const setScenario = query => page =>
  page.evaluate(search => history.replaceState(null, '', search), `?${query}`);

function captureFromSettings(name, appOptions, ...steps) {
  captureScene(name, appOptions, async page => {
    for (const runStep of [createTapStep('tabs.settings'), ...steps]) {
      await runStep(page);
    }
  });
}

function captureReminders(name, query, reminderSettings, ...steps) {
  captureFromSettings(
    `reminders-${name}`,
    {...IN_JERUSALEM, reminderSettings},
    setScenario(query),
    createTapStep('settings.reminders'),
    ...steps,
  );
}

captureFromSettings(
  'settings-middle',
  {...IN_JERUSALEM, reminderSettings: REMINDERS_ON},
  scrollTo('settings.reminders'),
);
for (const scenario of ['slow', 'current', 'newer', 'offline']) {
  captureFromSettings(
    `settings-update-${scenario}`,
    {},
    setScenario(`update=${scenario}`),
    scrollTo('settings.whatsNew'),
    createTapStep('settings.updateCheck'),
  );
}
captureFromSettings(
  'settings-link-failed',
  {},
  setScenario('links=fail'),
  createTapStep('settings.contact'),
);
captureFromSettings(
  'whats-new-installed',
  {},
  createTapStep('settings.whatsNew'),
);
captureFromSettings(
  'whats-new-newer',
  {},
  setScenario('update=newer'),
  createTapStep(
    'settings.updateCheck',
    'settings.storeButton',
    'settings.whatsNew',
  ),
);
captureFromSettings('credits-top', {}, createTapStep('settings.credits'));
for (const sectionId of ['prayers', 'software']) {
  captureFromSettings(
    `credits-${sectionId}`,
    {},
    createTapStep('settings.credits'),
    scrollTo(`credits.${sectionId}`),
  );
}

captureFromSettings(
  'city-chosen',
  IN_JERUSALEM,
  createTapStep('settings.city'),
);
captureFromSettings(
  'city-abroad',
  {},
  createTapStep(
    'settings.city',
    'cityPicker.bottomButton',
    'cityPicker.abroad.tunis',
  ),
);
for (const [name, query] of [
  ['search', 'קרית'],
  ['no-match', 'אטלנטיס'],
]) {
  captureFromSettings(
    `city-${name}`,
    {},
    createTapStep('settings.city'),
    createFillStep('cityPicker.query', query),
  );
}

const GRANTED = 'permission=granted';
captureReminders('not-asked', '', {});
captureReminders('denied', 'permission=denied', REMINDERS_ON);
captureReminders('inexact', `${GRANTED}&alarms=inexact`, {
  ...REMINDERS_ON,
  time: '15:30',
});
captureReminders(
  'upcoming',
  GRANTED,
  REMINDERS_ON,
  scrollTo('reminders.upcoming.1'),
);
captureReminders(
  'invalid-time',
  GRANTED,
  REMINDERS_ON,
  createFillStep('reminders.time', '25:10'),
);
for (const [name, message] of [
  ['empty', ''],
  ['full', FULL_MESSAGE],
]) {
  captureReminders(
    `message-${name}`,
    GRANTED,
    {...REMINDERS_ON, content: 'custom', message},
    createTapStep('reminders.message'),
  );
}
