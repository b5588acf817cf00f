import { installContentPack } from '../../src/database/installation/installContentPack';
import { findPlaceTitle, getPlaceDocument } from '../../src/features/map/placeDocuments';
import { addPlace, listPlaces, movePlace, resetPlace } from '../../src/features/map/placeRepository';
import { createChangedPack } from '../helpers/changedPack';
import { openTestDatabase } from '../helpers/testDatabase';

const NEW_POSITION = { lat: 22.4, lng: 114.1 };

function isInsideRing([lng, lat], ring) {
  const crossings = ring.filter(([endLng, endLat], index) => {
    const [startLng, startLat] = ring.at(index - 1);
    const spansLatitude = startLat > lat !== endLat > lat;
    return spansLatitude && lng < startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
  });
  return crossings.length % 2 === 1;
}

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

const findPlace = async (placeId) => (await listPlaces(database)).find(({ id }) => id === placeId);
const listRings = async (kind) =>
  (await database.getAll('SELECT * FROM map_shapes WHERE kind = ?', [kind])).map(({ ring }) => ring);

describe('the included sites', () => {
  it('each have a paper and a district', async () => {
    const places = await listPlaces(database);
    expect(places.length).toBeGreaterThan(90);
    expect(places.filter((place) => !place.documentTitle || !place.district)).toEqual([]);
  });

  it("all fall on the base map's land", async () => {
    const rings = await listRings('territory');
    const offshorePlaces = (await listPlaces(database)).filter(
      ({ lat, lng }) => !rings.some((ring) => isInsideRing([lng, lat], ring)),
    );
    expect(offshorePlaces.map((place) => place.label.en)).toEqual([]);
  });

  it('show the title of their own project where a paper covers several', async () => {
    const place = (await listPlaces(database)).find(({ label }) => label.en === 'Luen Wo Market');
    const title = findPlaceTitle(await getPlaceDocument(database, place.documentId), place.label);
    expect(title.en).toContain('Luen Wo Market');
  });
});

it.each([
  ['Shenzhen', [114.06, 22.6], true],
  ['the Pearl River estuary', [113.75, 22.35], false],
  ['Victoria Harbour', [114.185, 22.293], false],
])('draws land or water correctly in %s', async (name, position, isLand) => {
  const rings = [...(await listRings('region')), ...(await listRings('territory'))];
  expect(rings.some((ring) => isInsideRing(position, ring))).toBe(isLand);
});

describe('installing a newer pack', () => {
  async function installChangedPack(sql) {
    const pack = await createChangedPack('newer', (transaction) => transaction.executeScript(sql));
    await installContentPack(database, pack);
  }

  it('corrects a site that the user has not moved', async () => {
    const [{ id }] = await listPlaces(database);
    await installChangedPack('UPDATE places SET lat = 22.3');
    expect(await findPlace(id)).toMatchObject({ lat: 22.3, isMoved: false });
  });

  it('leaves a moved pin in place, and resets it to the corrected position', async () => {
    const [{ id }] = await listPlaces(database);
    await movePlace(database, id, NEW_POSITION);
    await installChangedPack('UPDATE places SET lat = 22.3');
    expect(await findPlace(id)).toMatchObject(NEW_POSITION);
    await resetPlace(database, id);
    expect(await findPlace(id)).toMatchObject({ lat: 22.3 });
  });

  it('removes withdrawn sites, except moved and user-added ones', async () => {
    const [{ id: movedId }] = await listPlaces(database);
    await movePlace(database, movedId, NEW_POSITION);
    const addedId = await addPlace(database, { ...NEW_POSITION, label: 'Site office', documentId: null });
    await installChangedPack('DELETE FROM places');
    expect((await listPlaces(database)).map(({ id }) => id)).toEqual([addedId, movedId]);
  });
});
