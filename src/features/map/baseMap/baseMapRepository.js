import { toWorldPoint } from '../projection';

/** Paths are drawn once, in points from this camera's centre, and then only transformed. */
export const PATH_ORIGIN = { lat: 22.35, lng: 114.15, zoom: 12 };

function toPathData(shapes) {
  const origin = toWorldPoint(PATH_ORIGIN, PATH_ORIGIN.zoom);
  function formatPoint([lng, lat]) {
    const { x, y } = toWorldPoint({ lat, lng }, PATH_ORIGIN.zoom);
    return `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`;
  }
  return shapes.map(({ ring }) => `M${ring.map(formatPoint).join('L')}Z`).join('');
}

/** Returns the SVG paths of the land, and the names in order of priority. */
export async function getBaseMap(database) {
  const [shapes, labels] = await Promise.all([
    database.getAll('SELECT * FROM map_shapes'),
    database.getAll('SELECT rowid AS id, * FROM map_labels ORDER BY rowid'),
  ]);
  return {
    regionPath: toPathData(shapes.filter(({ kind }) => kind === 'region')),
    territoryPath: toPathData(shapes.filter(({ kind }) => kind === 'territory')),
    labels,
  };
}
