import { createFakeKeyValueStore } from '../../test/fakes/fakeKeyValueStore';
import { createStore } from './createStore';
import { addFavourite } from './favouritesSlice';

const FAVOURITE = { itemType: 'term', itemId: 'scaffolding', added: '2027-01-11T02:00:00.000Z' };

test('reads back what an earlier launch stored', async () => {
  const keyValueStore = createFakeKeyValueStore();
  (await createStore(keyValueStore)).dispatch(addFavourite(FAVOURITE));

  expect((await createStore(keyValueStore)).getState().favourites).toEqual([FAVOURITE]);
});

test('drops an invalid favourite and keeps the others', async () => {
  const store = await createStore(
    createFakeKeyValueStore({ favourites: JSON.stringify([{ itemId: 1 }, FAVOURITE]) }),
  );

  expect(store.getState().favourites).toEqual([FAVOURITE]);
});

test('starts with default settings when the stored text is not JSON', async () => {
  const store = await createStore(createFakeKeyValueStore({ settings: '{"language' }));

  expect(store.getState().settings).toMatchObject({ language: null, isUsageEnabled: false });
});

test('reports a write that fails', async () => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.setItem.mockRejectedValue(new Error('database or disk is full'));
  const store = await createStore(keyValueStore);

  store.dispatch(addFavourite(FAVOURITE));
  await new Promise(setImmediate);

  expect(store.getState().storageError).toEqual({ message: 'database or disk is full' });
});
