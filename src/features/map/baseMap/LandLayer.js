import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { mapColors } from '../../../constants/mapColors';
import { getVisibleBounds, toScreenPoint } from '../projection';
import { PATH_ORIGIN } from './baseMapRepository';

const SHALLOWS_WIDTH = 10;
const COAST_WIDTH = 2;
// One degree at zoom 6, halved at each level, so that the cells keep about the same size on the screen.
const GRID_BASE_ZOOM = 6;

function listMultiples(min, max, step) {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

// The graticule shows movement where the view is all land or all sea.
function createGridPath(camera, size) {
  const step = 2 ** (GRID_BASE_ZOOM - Math.round(camera.zoom));
  const { west, south, east, north } = getVisibleBounds(camera, size);
  const meridians = listMultiples(west, east, step).map(
    (lng) => `M${toScreenPoint({ ...camera, lng }, camera, size).x} 0V${size.height}`,
  );
  const parallels = listMultiples(south, north, step).map(
    (lat) => `M0 ${toScreenPoint({ ...camera, lat }, camera, size).y}H${size.width}`,
  );
  return [...meridians, ...parallels].join('');
}

export function LandLayer({ baseMap: { regionPath, territoryPath }, camera, size }) {
  const origin = toScreenPoint(PATH_ORIGIN, camera, size);
  const scale = 2 ** (camera.zoom - PATH_ORIGIN.zoom);
  // All outlines are drawn before any fill, so that overlapping shapes have one coastline.
  const renderOutlines = (color, width) => (
    <G fill="none" stroke={color} strokeWidth={width / scale} strokeLinejoin="round">
      <Path d={regionPath} />
      <Path d={territoryPath} />
    </G>
  );
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
        {renderOutlines(mapColors.shallows, SHALLOWS_WIDTH)}
        {renderOutlines(mapColors.coast, COAST_WIDTH)}
        <Path d={regionPath} fill={mapColors.region} />
        <Path d={territoryPath} fill={mapColors.territory} />
      </G>
      <Path d={createGridPath(camera, size)} fill="none" stroke={mapColors.grid} />
    </Svg>
  );
}
