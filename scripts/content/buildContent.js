import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { writeSamplePdfs } from '../../dev/samples/samplePdfs';
import { SAMPLE_STEPS } from '../../dev/samples/sampleSteps';
import { formatFileSize } from '../../src/utils/formatting';
import { CONTENT_DIRECTORY, findOfficialFilesDirectory, getManifestPath, listFilePaths, PACK_PATHS, PROJECT_DIRECTORY, writeFile } from '../lib/paths';
import { buildPack, CONTENT_STEPS } from './buildPack';
import { buildPdfExtractorPage } from './buildPdfExtractorPage';
import { readLegislation } from './legislation/readLegislation';

const PACK_RECIPES = {
  production: { hasOfficialFiles: true, hasSamples: false },
  development: { hasOfficialFiles: true, hasSamples: true },
  test: { hasOfficialFiles: false, hasSamples: true },
};

const computeHash = (content) => createHash('sha256').update(content).digest('hex').slice(0, 16);

// The inputs are the data files and every project module that the build has loaded.
function computeInputFingerprint(officialFilesDirectory) {
  const inputPaths = [
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...Object.keys(require.cache).filter((modulePath) => !modulePath.includes('node_modules')).sort(),
    ...listFilePaths(CONTENT_DIRECTORY),
    ...listFilePaths(path.join(PROJECT_DIRECTORY, 'dev/samples')),
    ...(officialFilesDirectory ? listFilePaths(officialFilesDirectory) : []),
  ];
  return computeHash(inputPaths.map((inputPath) => `${inputPath} ${fs.statSync(inputPath).mtimeMs}`).join('\n'));
}

function isPackCurrent(packPath, fingerprint) {
  const manifestPath = getManifestPath(packPath);
  if (!fs.existsSync(packPath) || !fs.existsSync(manifestPath)) return false;
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8')).fingerprint === fingerprint;
}

// Packs differ only in their samples, so those with the same official files share one build.
const basePacks = new Map();

async function buildBasePack(officialFilesDirectory) {
  if (!basePacks.has(officialFilesDirectory)) {
    const inputs = { officialFilesDirectory, legislation: readLegislation(officialFilesDirectory) };
    basePacks.set(officialFilesDirectory, { inputs, pack: await buildPack(CONTENT_STEPS, inputs) });
  }
  return basePacks.get(officialFilesDirectory);
}

async function updatePack(packName) {
  const { hasOfficialFiles, hasSamples } = PACK_RECIPES[packName];
  const officialFilesDirectory = hasOfficialFiles ? findOfficialFilesDirectory() : null;
  const packPath = PACK_PATHS[packName];
  const fingerprint = computeInputFingerprint(officialFilesDirectory);
  if (isPackCurrent(packPath, fingerprint)) return;

  const { inputs, pack: basePack } = await buildBasePack(officialFilesDirectory);
  const { bytes, counts } = hasSamples ? await buildPack(SAMPLE_STEPS, inputs, basePack.bytes) : basePack;
  if (hasSamples) await writeSamplePdfs();
 writeFile(packPath, bytes);
  writeFile(getManifestPath(packPath), JSON.stringify({ hash: computeHash(bytes), fingerprint, counts }));

  // Standard error, because the query script's standard output is data.
  const contents = Object.entries(counts).map(([name, count]) => `${count} ${name}`);
  console.error(`Built the ${packName} pack (${formatFileSize(bytes.length)}): ${contents.join(', ')}.`);
  if (hasOfficialFiles && !officialFilesDirectory) {
    console.error('It has no official files. Run "npm run content:download" to add them.');
  }
}

async function main() {
  const packNames = process.argv.length > 2 ? process.argv.slice(2) : ['production', 'development'];
  buildPdfExtractorPage();
  for (const packName of packNames) await updatePack(packName);
}

main();
