import { strToU8, zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const CRC_POLYNOMIAL = 0xedb88320;
const BIT_DEPTH = 8;
const PALETTE_COLOUR_TYPE = 3;

const toBigEndianBytes = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function calculateCrc(bytes) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  }
  return ~crc;
}

function createChunk(type, data) {
  const content = [...strToU8(type), ...data];
  return [...toBigEndianBytes(data.length), ...content, ...toBigEndianBytes(calculateCrc(content))];
}

/** `pixels` holds an index into `palette`, a list of [red, green, blue], for each pixel row by row. */
export function encodePng({ width, height, pixels, palette }) {
  // Each row starts with its filter type, which is 0 for none.
  const scanlines = new Uint8Array((width + 1) * height);
  for (let row = 0; row < height; row += 1) {
    scanlines.set(pixels.subarray(row * width, (row + 1) * width), row * (width + 1) + 1);
  }
  const header = [
    ...toBigEndianBytes(width),
    ...toBigEndianBytes(height),
    BIT_DEPTH,
    PALETTE_COLOUR_TYPE,
    0,
    0,
    0,
  ];
  return Uint8Array.from([
    ...SIGNATURE,
    ...createChunk('IHDR', header),
    ...createChunk('PLTE', palette.flat()),
    ...createChunk('IDAT', zlibSync(scanlines, { level: 1 })),
    ...createChunk('IEND', []),
  ]);
}
