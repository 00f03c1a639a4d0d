import {fireEvent, screen, within} from '@testing-library/react-native';
import {createCompletedRecord} from '../../test/createCompletedRecord';
import {TODAY} from '../../test/days';
import {advanceTimers, pressControls, renderApp} from '../../test/renderApp';

const getGroup = groupNumber =>
  within(screen.getByTestId(`psalmsIndex.group.${groupNumber}`));
const openIndex = options => renderApp({route: 'PsalmsIndex', ...options});

test.each([
  ['monthly', 20, 'יום כ׳ לחודש'],
  ['weekly', 5, 'יום חמישי'],
])(
  'opens at the group of the day in the %s plan',
  async (plan, groupNumber, title) => {
    await openIndex({now: '2027-01-28T10:00:00+02:00', settings: {plan}});

    expect(getGroup(groupNumber).getByRole('heading')).toHaveTextContent(title);
    expect(getGroup(groupNumber).getByText('היום')).toBeOnTheScreen();
  },
);

test('opens the tapped chapter', async () => {
  await openIndex();

  await pressControls(
    'psalmsIndex.division.continuous',
    'psalmsIndex.chapter.3',
  );

  expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק ג');
});

test('a screen reader moves the rail to the next group', async () => {
  await openIndex();
  await pressControls('psalmsIndex.division.books');

  fireEvent(screen.getByTestId('psalmsIndex.rail'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  await advanceTimers();

  expect(getGroup(2).getByRole('heading')).toHaveTextContent('ספר שני');
});

test('with no favorites, their page says how to add one', async () => {
  await openIndex();

  await pressControls('psalmsIndex.favoritesButton');

  expect(screen.getByTestId('favorites.empty')).toHaveTextContent(/הכוכב/);
});

describe('completed days', () => {
  const progress = {portionRecords: [createCompletedRecord(TODAY)]};

  test('are marked', async () => {
    await openIndex({progress});

    expect(getGroup(4).getByRole('checkbox')).toBeChecked();
  });

  test('are cleared in the next month', async () => {
    await openIndex({progress, now: '2027-02-11T10:00:00+02:00'});

    expect(getGroup(4).getByRole('checkbox')).not.toBeChecked();
  });

  test('can be unmarked by hand', async () => {
    await openIndex({progress});

    await pressControls('psalmsIndex.group.4.checkbox');

    expect(getGroup(4).getByRole('checkbox')).not.toBeChecked();
  });

  test('marked by hand, show on Home', async () => {
    await openIndex();

    await pressControls(
      'psalmsIndex.group.4.checkbox',
      'psalmsIndex.backButton',
    );

    expect(screen.getByTestId('home.portionCaption')).toHaveTextContent(
      'הקריאה של היום הושלמה',
    );
  });

  test('count day 30 toward day 29 in a 29-day month', async () => {
    await openIndex({now: '2027-01-08T10:00:00+02:00'});

    await pressControls(
      'psalmsIndex.group.30.checkbox',
      'psalmsIndex.backButton',
    );

    expect(screen.getByTestId('home.progress')).toHaveTextContent('6/11');
  });
});
