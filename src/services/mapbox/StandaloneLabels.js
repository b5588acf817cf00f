import { ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { toFeatureCollection } from '../../features/map/pins';
import { LAYER_STYLES } from './layerStyles';

/** The labels of the standalone pins, since an annotation does not draw its title. */
export function StandaloneLabels({ pins }) {
  if (pins.length === 0) return null;
  return (
    <ShapeSource id="standalone-places" shape={toFeatureCollection(pins)}>
      <SymbolLayer id="standalone-labels" style={LAYER_STYLES.standaloneLabel} />
    </ShapeSource>
  );
}
