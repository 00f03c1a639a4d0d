import {fireEvent, screen, within} from '@testing-library/react-native';
import prayerLoaders from '../../data/generated/prayerLoaders';
import {PRAYER_IDS} from '../../logic/prayers/prayerCatalog';
import {createPrayerListItems} from '../../test/createPrayerListItems';
import {pressControls, renderApp} from '../../test/renderApp';

const CHANUKAH_EVE = '2027-12-24T15:30:00+02:00';

/** Returns the prayer ids of each card on the Prayers page. */
function getListedGroups() {
  return screen.getAllByTestId('prayers.group').map(group =>
    within(group)
      .getAllByTestId(/^prayers\.prayer\./)
      .map(row => row.props.testID.split('.')[2]),
  );
}

describe('the list editor', () => {
  test('disables Add divider at the fifth divider', async () => {
    await renderApp({
      route: 'PrayerListEditor',
      prayerList: createPrayerListItems([
        'divider1',
        'divider2',
        'divider3',
        'divider4',
      ]),
    });

    await pressControls('prayerListEditor.addDividerButton');

    expect(screen.getByLabelText('הוספת מפריד (5 מתוך 5)')).toBeDisabled();
  });

  test('a divider added at the top splits the listed prayers', async () => {
    const {navigate} = await renderApp({route: 'PrayerListEditor'});

    await pressControls('prayerListEditor.addDividerButton');
    await navigate('Prayers');

    expect(getListedGroups()).toHaveLength(2);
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
    const {store} = await renderApp({
      route: 'PrayerListEditor',
      prayerList,
    });

    await pressControls(
      'prayerListEditor.handle.challah',
      'prayerListEditor.moveSheet.moveToTop',
    );

    expect(store.getState().prayerList[0].prayerId).toBe('challah');
  });

  test('deleting a divider joins the prayers around it', async () => {
    const {navigate} = await renderApp({
      route: 'PrayerListEditor',
      prayerList,
    });

    await pressControls('prayerListEditor.remove.divider1');
    await navigate('Prayers');

    expect(getListedGroups()[0].slice(0, 2)).toEqual(['tzitzit', 'challah']);
  });
});

describe('a hidden prayer', () => {
  test('leaves the list', async () => {
    await renderApp({route: 'Prayers'});

    await pressControls(
      'prayers.editButton',
      'prayerListEditor.item.hannahPrayer',
      'prayerListEditor.backButton',
    );

    expect(getListedGroups().flat()).not.toContain('hannahPrayer');
  });

  test('opens from More prayers', async () => {
    await renderApp({
      route: 'Prayers',
      prayerList: createPrayerListItems(PRAYER_IDS, ['hannahPrayer']),
    });

    await pressControls(
      'prayers.moreButton',
      'prayers.hidden.prayer.hannahPrayer',
    );

    expect(screen.getByRole('heading', {name: 'תפילת חנה'})).toBeOnTheScreen();
  });

  test('More prayers says so when there is none', async () => {
    await renderApp({route: 'Prayers'});

    await pressControls('prayers.moreButton');

    expect(screen.getByText(/אין תפילות מוסתרות/)).toBeOnTheScreen();
  });

  test('the empty list leads to the editor', async () => {
    await renderApp({
      route: 'Prayers',
      prayerList: createPrayerListItems(PRAYER_IDS, PRAYER_IDS),
    });

    await pressControls('prayers.empty.editButton');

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
    await renderApp({route: 'Prayers'});
    expect(getListedGroups().flat()).not.toContain('omerCount');

    await pressControls(
      'prayers.editButton',
      'prayerListEditor.seasonalMode.always',
      'prayerListEditor.backButton',
    );

    expect(getListedGroups().flat()).toContain('omerCount');
  });

  test('the blessing of the trees says that Nisan begins tonight', async () => {
    await renderApp({now: '2027-04-07T10:00:00+03:00'});

    await pressControls('home.prayer.treesBlessing');

    expect(screen.getByTestId('prayer.seasonNotice')).toHaveTextContent(
      /שמתחיל רק הערב/,
    );
  });

  test('the card on Home opens the prayer in season', async () => {
    await renderApp({now: CHANUKAH_EVE});

    await pressControls('home.prayer.chanukahCandles');

    expect(screen.getByTestId('prayer.night')).toHaveTextContent('נר ראשון');
  });
});

test('the list opens chapter 119 by name', async () => {
  await renderApp({route: 'Prayers'});

  await pressControls('prayers.prayer.nameReading');

  expect(screen.getByTestId('nameReading')).toBeOnTheScreen();
});

test('a psalm of praise opens in the Reader', async () => {
  await renderApp({
    route: 'Prayer',
    params: {prayerId: 'praisePsalms'},
  });

  await pressControls('prayer.chapter.150');

  expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קנ');
});

test.each(['psalmsOpening', 'psalmsClosing'])(
  'the Reader expands %s in place',
  async prayerId => {
    await renderApp({
      route: 'Reader',
      params: {chapterNumbers: [117], title: 'קריאה'},
    });
    expect(screen.queryByTestId(`reader.${prayerId}.text`)).toBeNull();

    await pressControls(`reader.${prayerId}`);

    expect(screen.getByTestId(`reader.${prayerId}.text`)).toHaveTextContent(
      'יְהִי רָצוֹן',
      {exact: false},
    );
  },
);

test('only the text of an opened prayer is loaded', async () => {
  const prayerIds = Object.keys(prayerLoaders);
  prayerIds.forEach(prayerId => jest.spyOn(prayerLoaders, prayerId));
  await renderApp({now: CHANUKAH_EVE});

  await pressControls(
    'home.readButton',
    'reader.backButton',
    'home.prayersButton',
    'prayers.prayer.challah',
  );

  expect(
    prayerIds.filter(id => prayerLoaders[id].mock.calls.length > 0),
  ).toEqual(['challah']);
});
