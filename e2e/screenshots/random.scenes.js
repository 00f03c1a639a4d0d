import {createFavorites} from '../../test/createStoredItems';
import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

captureScene('random-no-favorites', {}, page =>
  tapControls(page, 'home.randomButton'),
);
captureScene(
  'random-favorites',
  {favorites: createFavorites([23, 121])},
  page => tapControls(page, 'home.randomButton', 'random.source.favorites'),
);
