import {createFakeStorage} from '../../../test/fakes/createFakeStorage';
import version1Items from '../../../test/fixtures/storage-version-1.json';
import {launchStore} from '../../../test/launchStore';

jest.useFakeTimers();

// A released fixture never changes. A new format adds a migration and a fixture.
test('data stored in format 1 opens whole', async () => {
  const [[key, snapshot]] = Object.entries(version1Items);
  const {_persist, ...expectedSlices} = snapshot.state;

  const store = await launchStore(
    createFakeStorage({[key]: JSON.stringify(snapshot)}),
  );

  expect(store.getState()).toMatchObject(expectedSlices);
});
