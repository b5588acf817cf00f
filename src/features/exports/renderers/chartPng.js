import { colors } from '../../../constants/theme';
import { encodePng } from './encodePng';

const PIXELS_PER_POINT = 2.5;
const LINE_RADIUS_PIXELS = 2;

// Palette indexes: white, the grid's grey, then shades up to the line's colour, which smooth its edges.
const GRID_INDEX = 1;
const LINE_INDEX = 16;

const parseColour = (hexColour) => hexColour.match(/\w\w/g).map((channel) => parseInt(channel, 16));

function createPalette() {
  const palette = Array.from({ length: LINE_INDEX + 1 }, (item, index) =>
    parseColour(colors.accent).map((channel) => Math.round(255 + ((channel - 255) * index) / LINE_INDEX)),
  );
  palette[GRID_INDEX] = parseColour(colors.border);
  return palette;
}

function drawDot({ width, pixels }, centreX, centreY) {
  for (let y = Math.floor(centreY - LINE_RADIUS_PIXELS); y <= centreY + LINE_RADIUS_PIXELS + 1; y += 1) {
    for (let x = Math.floor(centreX - LINE_RADIUS_PIXELS); x <= centreX + LINE_RADIUS_PIXELS + 1; x += 1) {
      const coverage = Math.min(1, LINE_RADIUS_PIXELS + 0.5 - Math.hypot(x - centreX, y - centreY));
      pixels[y * width + x] = Math.max(pixels[y * width + x], Math.round(coverage * LINE_INDEX));
    }
  }
}

function drawSegment(image, start, end) {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)));
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    drawDot(image, start.x + (end.x - start.x) * fraction, start.y + (end.y - start.y) * fraction);
  }
}

/**
 * Draws a ReportChart's grid and lines, without labels, as a PNG: the one picture format that every word
 * processor shows. React Native has no canvas. `size` is in points, and the plot is inset by its paddings.
 */
export function renderChartPng({ valueLabels, lines }, size) {
  const width = Math.round(size.width * PIXELS_PER_POINT);
  const height = Math.round(size.height * PIXELS_PER_POINT);
  const image = { width, height, pixels: new Uint8Array(width * height), palette: createPalette() };
  const toPixel = ({ x, y }) => ({
    x: (size.horizontalPadding + x * (size.width - 2 * size.horizontalPadding)) * PIXELS_PER_POINT,
    y: (size.verticalPadding + y * (size.height - 2 * size.verticalPadding)) * PIXELS_PER_POINT,
  });
  valueLabels.forEach((label, index) => {
    const row = Math.floor(toPixel({ x: 0, y: index / (valueLabels.length - 1) }).y);
    image.pixels.fill(GRID_INDEX, row * width, (row + 2) * width);
  });
  for (const points of lines.map((line) => line.map(toPixel))) {
    points.forEach((point, index) => drawSegment(image, points[index - 1] ?? point, point));
  }
  return encodePng(image);
}
