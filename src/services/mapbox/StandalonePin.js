import { PointAnnotation } from '@rnmapbox/maps';
import { useState } from 'react';
import { PinShape } from '../../features/map/components/PinShape';
import { fromPosition, toPosition } from './positions';

const TIP_ANCHOR = { x: 0.5, y: 1 };

/** Only an annotation can be dragged, which Mapbox starts after a long press on it. */
export function StandalonePin({ pin, onPress, onMove }) {
  const [dropCount, setDropCount] = useState(0);

  async function dropPin({ geometry }) {
    await onMove(pin.id, fromPosition(geometry.coordinates));
    setDropCount((count) => count + 1);
  }

  // An annotation is drawn once into a bitmap, and stays where it is dropped even if the save fails.
  // A new key redraws it at its stored coordinate.
  const key = [pin.id, pin.isSelected, pin.isDraggable, dropCount].join(':');
  return (
    <PointAnnotation
      key={key}
      id={key}
      title={pin.label}
      coordinate={toPosition(pin)}
      anchor={TIP_ANCHOR}
      draggable={pin.isDraggable}
      onSelected={onPress}
      onDragEnd={dropPin}
    >
      <PinShape isUserAdded={pin.isUserAdded} isSelected={pin.isSelected} />
    </PointAnnotation>
  );
}
