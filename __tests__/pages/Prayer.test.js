import {act, screen} from '@testing-library/react-native';
import {updateSettings} from '../../data/store/settingsSlice';
import {CLOCK_POLL_INTERVAL_MS} from '../../hooks/useClockSnapshot';
import {
  NAME_READING_ID,
  PRAYER_IDS,
  getCatalogEntry,
} from '../../logic/prayers/prayerCatalog';
import {GENDERS, RITES} from '../../logic/prayers/rites';
import {
  advanceTimers,
  pressControls,
  renderApp,
  setAppState,
} from '../../test/renderApp';
import {scrollToRow} from '../../test/scrollList';

const OMER_FOURTH_NIGHT = '2027-04-25T21:00:00+03:00';
// From this row of the grace, the second and third blessings are mounted.
const LAND_BLESSING_ROW_INDEX = 18;

function renderPrayer(prayerId, options) {
  return renderApp({route: 'Prayer', params: {prayerId}, ...options});
}

function getUnpointedText(node) {
  return typeof node === 'string'
    ? node.replace(/[\u05B0-\u05BC\u05C1\u05C2\u05C7]/g, '')
    : node.children.map(getUnpointedText).join('');
}

function getText(testID = 'prayer.list') {
  return getUnpointedText(screen.getByTestId(testID));
}

/** Returns each rite and gender for which the prayer has a different text. */
function getDistinctForms(prayerId) {
  const {hasRiteVariants, genderedRites} = getCatalogEntry(prayerId);
  const rites = hasRiteVariants ? RITES : ['sephardi'];
  return rites.flatMap(rite => {
    const genders = genderedRites.includes(rite) ? GENDERS : ['m'];
    return genders.map(gender => ({rite, gender}));
  });
}

describe('grace after meals', () => {
  async function renderLandBlessing(date) {
    await renderPrayer('birkatHamazon', {
      now: `${date}T10:00:00+02:00`,
      settings: {rite: 'ashkenazi'},
    });
    await scrollToRow('prayer.list', LAND_BLESSING_ROW_INDEX);
  }

  test('has both inserts on 30 Kislev', async () => {
    await renderLandBlessing('2026-12-10');

    expect(getText('prayer.insert.alHanissimOpening')).toMatch(
      /היום מוסיפים: חנוכה.*בימי מתתיהו/,
    );
    expect(getText('prayer.insert.yaalehVeyavoOpening')).toMatch(
      /היום מוסיפים: ראש חודש.*ביום ראש החדש הזה/,
    );
  });

  test('has Al HaNissim on 14 Adar II', async () => {
    await renderLandBlessing('2027-03-23');

    expect(getText('prayer.insert.alHanissimOpening')).toContain('בימי מרדכי');
  });

  test('has no Al HaNissim on 14 Adar I', async () => {
    await renderLandBlessing('2027-02-21');

    expect(getText()).toContain('נודה לך');
    expect(getText()).toContain('על הארץ ועל המזון');
    expect(getText()).not.toContain('על הנסים');
  });
});

test.each(['birkatHamazon', 'midnightTikkun'])(
  '%s opens with at most 30 rows mounted',
  async prayerId => {
    await renderPrayer(prayerId);

    expect(screen.getAllByTestId(/^prayer\.row\./).length).toBeLessThanOrEqual(
      30,
    );
  },
);

test('every prayer renders in every rite and gender', async () => {
  const {navigate, store} = await renderApp();

  for (const prayerId of PRAYER_IDS.filter(id => id !== NAME_READING_ID)) {
    await navigate('Prayer', {prayerId});
    for (const form of getDistinctForms(prayerId)) {
      await act(async () => store.dispatch(updateSettings(form)));

      expect(screen.getAllByTestId(/^prayer\.row\./)).not.toHaveLength(0);
    }
  }
});

describe('choices', () => {
  test('the rite sheet changes the wording', async () => {
    await renderPrayer('chanukahCandles');

    await pressControls('prayer.riteButton', 'prayer.riteSheet.ashkenazi');

    expect(getText()).toContain('להדליק נר של חנכה');
  });

  test('the gender sheet changes the wording', async () => {
    await renderPrayer('morningBlessings');

    await pressControls('prayer.genderButton', 'prayer.genderSheet.f');

    expect(screen.getByText('מוֹדָה')).toBeOnTheScreen();
  });

  test('a rite without a text names the rite that is shown', async () => {
    await renderPrayer('midnightTikkun', {settings: {rite: 'baladi'}});

    expect(getText('prayer.riteFallback')).toContain('בנוסח עדות המזרח');
  });

  test('the foods and their origin change the closing blessing', async () => {
    await renderPrayer('meeinShalosh');

    await pressControls(
      'prayer.food.wine',
      'prayer.food.grain',
      'prayer.israelFood.wine',
    );

    expect(getText()).toMatch(/על הארץ ועל פרי גפנה\.$/);
  });

  test('the last food cannot be cleared', async () => {
    await renderPrayer('meeinShalosh');

    await pressControls('prayer.food.grain');

    expect(screen.getByRole('checkbox', {name: 'מזונות'})).toBeChecked();
  });

  test('an insert that is switched on lasts for one reading', async () => {
    const {navigate} = await renderPrayer('meeinShalosh');

    await pressControls(
      'prayer.contentsButton',
      'prayer.insertSwitch.shabbat',
      'prayer.contentsSheet.closeButton',
    );
    expect(getText()).toContain('ורצה והחליצנו');

    await pressControls('prayer.backButton');
    await navigate('Prayer', {prayerId: 'meeinShalosh'});
    expect(getText()).not.toContain('ורצה והחליצנו');
  });
});

test('with no city, a Friday evening insert is labelled from sunset', async () => {
  await renderPrayer('meeinShalosh', {now: '2027-01-15T16:00:00+02:00'});

  expect(getText('prayer.insert.shabbat')).toContain('מהשקיעה מוסיפים: שבת');
});

describe('the Omer', () => {
  test('counts day 4 at 21:00 on 25 April 2027', async () => {
    await renderPrayer('omerCount', {
      now: OMER_FOURTH_NIGHT,
      settings: {rite: 'mizrach'},
    });

    expect(getText('prayer.count')).toContain('היום ארבעה ימים לעמר');
  });

  test('gives today’s count without a blessing, and tonight’s, by day', async () => {
    await renderPrayer('omerCount', {now: '2027-04-26T10:00:00+03:00'});

    expect(getText()).toMatch(
      /בלי ברכההיום ארבעה ימים [לב]עמר\.הערב סופרים5אור לכ׳ בניסן/,
    );
  });

  test('says when the count begins, out of season', async () => {
    await renderPrayer('omerCount');

    expect(getText('prayer.seasonNotice')).toContain('22 באפריל 2027');
  });
});

test('picking the second night of Chanukah removes Shehecheyanu', async () => {
  await renderPrayer('chanukahCandles');
  expect(getText()).toContain('שהחינו');

  await pressControls('prayer.nightPicker.increaseButton');

  expect(getText()).not.toContain('שהחינו');
});

describe('when the day turns during a reading', () => {
  async function readPastSunset(prayerId) {
    const app = await renderPrayer(prayerId, {
      now: '2027-01-16T16:30:00+02:00',
      settings: {cityId: 'jerusalem'},
    });
    app.services.clock.setNow('2027-01-16T17:30:00+02:00');
    await advanceTimers(CLOCK_POLL_INTERVAL_MS);
    return app;
  }

  test('the text stays until the reader updates it', async () => {
    await readPastSunset('meeinShalosh');
    expect(getText()).toContain('ורצה והחליצנו');

    await pressControls('prayer.refreshButton');

    expect(getText()).not.toContain('ורצה והחליצנו');
  });

  test('a prayer without inserts offers no update', async () => {
    await readPastSunset('boreiNefashot');

    expect(screen.queryByTestId('prayer.refreshButton')).toBeNull();
  });

  test.each([
    ['ten minutes keep the count', '2027-04-26T06:05:00+03:00', '4'],
    ['fifteen hours update the count', '2027-04-26T20:55:00+03:00', '5'],
  ])('in the background, %s', async (_, returnTime, expectedNight) => {
    const {services} = await renderPrayer('omerCount', {
      now: '2027-04-26T05:55:00+03:00',
    });

    await setAppState('background');
    services.clock.setNow(returnTime);
    await setAppState('active');

    expect(screen.getByTestId('prayer.night')).toHaveTextContent(expectedNight);
  });
});
