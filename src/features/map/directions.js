/** Unit offsets on the screen, for the controls that stand in for panning and dragging. */
export const DIRECTIONS = {
  west: { x: -1, y: 0 },
  north: { x: 0, y: -1 },
  south: { x: 0, y: 1 },
  east: { x: 1, y: 0 },
};

export function getDirectionOffset(direction, distance) {
  const { x, y } = DIRECTIONS[direction];
  return { x: x * distance, y: y * distance };
}
