import { getMetresPerPoint } from '../projection';

const MAX_BAR_WIDTH = 110;

/** Returns the longest round distance that fits the scale bar, and its `width` in points. */
export function getScaleBarLength(camera) {
  const metresPerPoint = getMetresPerPoint(camera);
  const maxMetres = metresPerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = [5, 2, 1].map((factor) => factor * magnitude).find((length) => length <= maxMetres);
  return { metres, width: metres / metresPerPoint };
}
