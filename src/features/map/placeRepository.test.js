import { openTestDatabase } from '../../../test/helpers/testDatabase';
import { addPlace, deletePlace, listPlaces, movePlace, resetPlace, updatePlace } from './placeRepository';
import { filterPlaces } from './placeFiltering';

const SITE_OFFICE = { lat: 22.33, lng: 114.2, label: 'Site office', documentId: null };

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const findPlace = async (placeId) => (await listPlaces(database)).find(({ id }) => id === placeId);

describe('a user location', () => {
  it('is listed first, with its trimmed label', async () => {
    await addPlace(database, { ...SITE_OFFICE, label: ' 地盤寫字樓 ' });
    expect((await listPlaces(database))[0]).toMatchObject({ label: { en: '地盤寫字樓' }, isUserAdded: true });
  });

  it('needs a label', async () => {
    await expect(addPlace(database, { ...SITE_OFFICE, label: ' ' })).rejects.toMatchObject({
      code: 'common.invalidInput',
    });
  });

  it('is refused where the map cannot be centred on it', async () => {
    await expect(addPlace(database, { ...SITE_OFFICE, lat: 23.1 })).rejects.toMatchObject({
      code: 'map.outsideMap',
    });
  });

  it('can be renamed and linked to a document', async () => {
    const placeId = await addPlace(database, SITE_OFFICE);
    await updatePlace(database, placeId, { label: 'Yard', documentId: 'sample-contract' });
    expect(await findPlace(placeId)).toMatchObject({ label: { en: 'Yard' }, documentId: 'sample-contract' });
  });

  it('outlives its document', async () => {
    const placeId = await addPlace(database, { ...SITE_OFFICE, documentId: 'sample-contract' });
    await database.runStatement("DELETE FROM documents WHERE id = 'sample-contract'");
    expect(await findPlace(placeId)).toMatchObject({ documentId: null });
  });

  it('has no original position after a move', async () => {
    const placeId = await addPlace(database, SITE_OFFICE);
    await movePlace(database, placeId, { lat: 22.4, lng: 114.1 });
    expect(await findPlace(placeId)).toMatchObject({ lat: 22.4, lng: 114.1, isMoved: false });
  });
});

describe('an included site', () => {
  it('returns to its published position after several moves', async () => {
    const [site] = await listPlaces(database);
    await movePlace(database, site.id, { lat: 22.4, lng: 114.1 });
    await movePlace(database, site.id, { lat: 22.5, lng: 114.2 });
    expect(await findPlace(site.id)).toMatchObject({ lat: 22.5, origLat: site.lat, origLng: site.lng });
    await resetPlace(database, site.id);
    expect(await findPlace(site.id)).toEqual(site);
  });

  it('cannot be renamed or deleted', async () => {
    const [site] = await listPlaces(database);
    await updatePlace(database, site.id, { label: 'Yard', documentId: null });
    await deletePlace(database, site.id);
    expect(await findPlace(site.id)).toEqual(site);
  });
});

describe('searching places', () => {
  const searchLabels = async (queryText) =>
    filterPlaces(await listPlaces(database), queryText).map(({ label }) => label.en);

  it.each(['luen wo', 'ＬＵＥＮ　ＷＯ', '聯和', '联和', 'PWSC(2021-22)28', 'north market'])(
    'finds a site by "%s"',
    async (queryText) => {
      expect(await searchLabels(queryText)).toContain('Luen Wo Market');
    },
  );

  it("ranks a match in the label before one in the paper's title", async () => {
    expect((await searchLabels('Kai Tak')).slice(0, 2)).toEqual([
      expect.stringContaining('Kai Tak'),
      expect.stringContaining('Kai Tak'),
    ]);
  });

  it.each(['"', '*', '😀'])('ignores %s, which has no letter or digit', async (queryText) => {
    expect(await searchLabels(queryText)).toEqual(await searchLabels(''));
  });
});
