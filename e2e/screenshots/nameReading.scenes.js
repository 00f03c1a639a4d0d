import {tapControls} from '../fixtures';
import {captureScene} from './captureScene';

const savedNames = [
  {name: 'משה בן שרה', hasKeraSatan: true},
  {name: 'רחל בת אברהם', hasNeshama: true},
  {name: 'חיה מושקא בת אלישבע'},
];

function captureName(sceneName, {name = '', ...appOptions}, ...controlIds) {
  captureScene(`name-${sceneName}`, appOptions, async page => {
    await tapControls(page, 'home.nameReadingButton');
    await page.getByTestId('nameReading.field').fill(name);
    await tapControls(page, ...controlIds.map(id => `nameReading.${id}`));
  });
}

captureName('empty', {});
captureName('typed', {name: 'משה בן שרה'});
captureName('fifth-word', {name: 'חיים משה בן שרה לאה'});
captureName('thirteenth-letter', {name: 'אבגדהוזחטיכלמ'});
captureName('removed-characters', {name: 'דוד David'});
captureName('jumped', {name: 'דוד'}, 'letter.1');
captureName('kera-satan', {name: 'דוד'}, 'option.hasKeraSatan', 'bottomButton');
captureName('saved', {name: 'דוד'}, 'saveButton');
captureName('saved-list', {savedNames});
captureName('deleted', {savedNames}, 'deleteButton.1');
