import {fireEvent, screen, within} from '@testing-library/react-native';
import {PRAYER_IDS} from '../../logic/prayers/prayerCatalog';
import {createPrayerListItems} from '../../test/createPrayerListItems';
import {advanceTimers, renderApp} from '../../test/renderApp';

const CHANUKAH_EVE = '2027-12-24T15:30:00+02:00';

/** Returns the prayer ids of each card on the Prayers page. */
function getListedGroups() {
  return screen.getAllByTestId('prayers.group').map(group =>
    within(group)
      .getAllByTestId(/^prayers\.prayer\./)
      .map(row => row.props.testID.split('.')[2]),
  );
}

async function pressControl(user, testID) {
  await user.press(screen.getByTestId(testID));
  await advanceTimers();
}

describe('the list editor (acceptance check 7)', () => {
  test('disables Add divider at the fifth divider', async () => {
    const {user} = await renderApp({
      route: 'PrayerListEditor',
      prayerList: createPrayerListItems([
        'divider1',
        'divider2',
        'divider3',
        'divider4',
      ]),
    });

    await pressControl(user, 'prayerListEditor.addDividerButton');

    expect(screen.getByLabelText('הוספת מפריד (5 מתוך 5)')).toBeDisabled();
  });

  test('keeps a dropped prayer at the top after a restart', async () => {
    const {restart} = await renderApp({route: 'PrayerListEditor'});

    fireEvent(screen.getByTestId('prayerListEditor.list'), 'reorder', {
      from: PRAYER_IDS.indexOf('travelersPrayer'),
      to: 0,
    });
    await restart({route: 'Prayers'});

    expect(getListedGroups()[0][0]).toBe('travelersPrayer');
  });
});

describe('reordering without a drag', () => {
  const prayerList = createPrayerListItems(['tzitzit', 'divider1', 'challah']);

  test('a screen reader action moves a prayer up', async () => {
    const {navigate} = await renderApp({route: 'PrayerListEditor', prayerList});

    fireEvent(
      screen.getByTestId('prayerListEditor.item.challah'),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'moveUp'},
      },
    );
    await navigate('Prayers');

    expect(getListedGroups()[0]).toEqual(['tzitzit', 'challah']);
  });

  test('the sheet of a handle moves a prayer to the top', async () => {
    const {user, store} = await renderApp({
      route: 'PrayerListEditor',
      prayerList,
    });

    await pressControl(user, 'prayerListEditor.handle.challah');
    await pressControl(user, 'prayerListEditor.moveSheet.moveToTop');

    expect(store.getState().prayerList[0].prayerId).toBe('challah');
  });

  test('deleting a divider joins the prayers around it', async () => {
    const {user, navigate} = await renderApp({
      route: 'PrayerListEditor',
      prayerList,
    });

    await pressControl(user, 'prayerListEditor.remove.divider1');
    await navigate('Prayers');

    expect(getListedGroups()[0].slice(0, 2)).toEqual(['tzitzit', 'challah']);
  });
});

describe('a hidden prayer (acceptance check 8)', () => {
  test('leaves the list and opens from More prayers', async () => {
    const {user} = await renderApp({route: 'Prayers'});

    await pressControl(user, 'prayers.editButton');
    await pressControl(user, 'prayerListEditor.item.hannahPrayer');
    await pressControl(user, 'prayerListEditor.backButton');
    expect(getListedGroups().flat()).not.toContain('hannahPrayer');

    await pressControl(user, 'prayers.moreButton');
    await pressControl(user, 'prayers.hidden.prayer.hannahPrayer');
    expect(screen.getByRole('heading', {name: 'תפילת חנה'})).toBeOnTheScreen();
  });

  test('More prayers says so when there is none', async () => {
    const {user} = await renderApp({route: 'Prayers'});

    await pressControl(user, 'prayers.moreButton');

    expect(screen.getByText(/אין תפילות מוסתרות/)).toBeOnTheScreen();
  });

  test('the empty list leads to the editor', async () => {
    const {user} = await renderApp({
      route: 'Prayers',
      prayerList: createPrayerListItems(PRAYER_IDS, PRAYER_IDS),
    });

    await pressControl(user, 'prayers.empty.editButton');

    expect(screen.getByTestId('prayerListEditor')).toBeOnTheScreen();
  });
});

describe('seasonal prayers', () => {
  test('the first candle is listed on Friday afternoon', async () => {
    await renderApp({route: 'Prayers', now: CHANUKAH_EVE});

    expect(
      screen.getByTestId('prayers.prayer.chanukahCandles'),
    ).toHaveTextContent(/הערב מדליקים נר ראשון/);
  });

  test('the Omer is listed out of season only in always mode', async () => {
    const {user} = await renderApp({route: 'Prayers'});
    expect(getListedGroups().flat()).not.toContain('omerCount');

    await pressControl(user, 'prayers.editButton');
    await pressControl(user, 'prayerListEditor.seasonalMode.always');
    await pressControl(user, 'prayerListEditor.backButton');

    expect(getListedGroups().flat()).toContain('omerCount');
  });

  test('the card on Home opens the prayer in season', async () => {
    const {user} = await renderApp({now: CHANUKAH_EVE});

    await pressControl(user, 'home.prayer.chanukahCandles');

    expect(screen.getByTestId('prayer.night')).toHaveTextContent('נר ראשון');
  });
});

test('the list opens chapter 119 by name', async () => {
  const {user} = await renderApp({route: 'Prayers'});

  await pressControl(user, 'prayers.prayer.nameReading');

  expect(screen.getByTestId('nameReading')).toBeOnTheScreen();
});

test('a psalm of praise opens in the Reader', async () => {
  const {user} = await renderApp({
    route: 'Prayer',
    params: {prayerId: 'praisePsalms'},
  });

  await pressControl(user, 'prayer.chapter.150');

  expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קנ');
});

test.each(['psalmsOpening', 'psalmsClosing'])(
  'the Reader expands %s in place',
  async prayerId => {
    const {user} = await renderApp({
      route: 'Reader',
      params: {chapterNumbers: [117], title: 'קריאה'},
    });
    expect(screen.queryByTestId(`reader.${prayerId}.text`)).toBeNull();

    await pressControl(user, `reader.${prayerId}`);

    expect(screen.getByTestId(`reader.${prayerId}.text`)).toHaveTextContent(
      'יְהִי רָצוֹן',
      {exact: false},
    );
  },
);
