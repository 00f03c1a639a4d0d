import {screen} from '@testing-library/react-native';
import {createFavorites} from '../../test/createStoredItems';
import {pressControls, renderApp} from '../../test/renderApp';

describe('the favorites source', () => {
  test('is disabled and explained with no favorites', async () => {
    await renderApp({route: 'Random'});

    expect(screen.getByTestId('random.source.favorites')).toBeDisabled();
    expect(screen.getByTestId('random.hint')).toHaveTextContent(/בכוכב/);
  });

  test('opens the starred chapter on a roll', async () => {
    await renderApp({route: 'Reader', params: {chapterNumber: 23}});
    await pressControls('reader.favoriteButton', 'reader.backButton');

    await pressControls(
      'home.randomButton',
      'random.source.favorites',
      'random.rollButton',
    );

    expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק כג');
  });
});

test('a roll from the whole book uses the injected random number', async () => {
  const {services} = await renderApp({route: 'Random'});
  services.random.getRandomNumber.mockReturnValue(0.999);

  await pressControls('random.rollButton');

  expect(screen.getByTestId('reader.title')).toHaveTextContent('פרק קנ');
});

test('removing the last favorite selects the whole book again', async () => {
  await renderApp({route: 'Random', favorites: createFavorites([23])});
  await pressControls('random.source.favorites', 'random.rollButton');

  await pressControls('reader.favoriteButton', 'reader.backButton');

  expect(screen.getByTestId('random.source.all')).toBeChecked();
});
