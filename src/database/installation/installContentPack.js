import { getMetadata, setMetadata } from '../metadata';
import { installCompanies } from './installCompanies';
import { installDictionary } from './installDictionary';
import { installDocuments } from './installDocuments';
import { installIndexes } from './installIndexes';
import { installPlaces } from './installPlaces';
import { installRetrieval } from './installRetrieval';
import { installSources, installStatistics } from './installStatistics';

const CONTENT_HASH_KEY = 'contentHash';

// Each step copies from the attached schema "pack", in foreign key order.
const INSTALLATION_STEPS = [
  installSources,
  installStatistics,
  installDocuments,
  installIndexes,
  installDictionary,
  installRetrieval,
  installPlaces,
  installCompanies,
];

/**
 * @typedef {object} ContentPack
 * @property {string} hash
 * @property {() => Promise<string>} stageFile Makes the pack attachable, and resolves to its path.
 * @property {() => Promise<void>} removeStagedFile
 */

async function copyPackContent(transaction, hash, onProgress) {
  for (const [index, installStep] of INSTALLATION_STEPS.entries()) {
    await installStep(transaction);
    onProgress((index + 1) / INSTALLATION_STEPS.length);
  }
  await setMetadata(transaction, CONTENT_HASH_KEY, hash);
}

/** Installs the pack in one transaction, unless it is installed. `onProgress` receives 0 to 1. */
export async function installContentPack(database, contentPack, onProgress = () => {}) {
  if ((await getMetadata(database, CONTENT_HASH_KEY)) === contentPack.hash) return;
  onProgress(0);
  const packPath = await contentPack.stageFile();
  await database.runOutsideTransaction((executor) => executor.runStatement('ATTACH ? AS pack', [packPath]));
  try {
    await database.runTransaction((transaction) =>
      copyPackContent(transaction, contentPack.hash, onProgress),
    );
  } finally {
    // The checkpoint returns the disk space of a write-ahead log as large as the pack.
    await database.runOutsideTransaction((executor) =>
      executor.executeScript('DETACH pack; PRAGMA wal_checkpoint(TRUNCATE)'),
    );
    await contentPack.removeStagedFile();
  }
}
