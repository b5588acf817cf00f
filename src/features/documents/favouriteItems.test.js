import { createClause, storeDocument } from '../../../test/helpers/storeDocument';
import { openEmptyDatabase } from '../../../test/helpers/testDatabase';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { describeDocumentFavourite, listDocumentFavourites } from './favouriteItems';

test.each([
  ['en', 'test-v1'],
  ['zh-Hans', 'test-zh'],
])('a favourite opens the newest version in the interface language %s', async (language, versionId) => {
  const database = await openEmptyDatabase();
  await storeDocument(database, [createClause('Old.')], {
    version: { id: 'test-old', issued: '2020-01-01' },
  });
  await storeDocument(database, [createClause('New.')]);
  await storeDocument(database, [createClause('新。')], { version: { id: 'test-zh', language: 'zh-Hant' } });

  const [document] = await listDocumentFavourites(database, ['deleted', 'test']);

  expect(describeDocumentFavourite(createTestFormatter(language), document).route).toEqual({
    name: 'Reader',
    params: { versionId },
  });
});
