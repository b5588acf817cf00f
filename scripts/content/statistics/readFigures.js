import fs from 'node:fs';
import path from 'node:path';
import { parseBuildingRecords } from '../../../src/features/sources/adapters/buildingRecords';
import { parseMaterialPrices } from '../../../src/features/sources/adapters/materialPrices';
import { parseFigure } from '../../../src/features/sources/adapters/parsing';
import { parsePropertyIndices, PROPERTY_INDEX_FILES } from '../../../src/features/sources/adapters/propertyMarket';
import { listFilePaths } from '../../lib/paths';
import { readContentCsv } from '../contentFiles';

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

export function readObservationsCsv(filePath) {
  return readContentCsv(filePath).map((row) => ({
    seriesId: row.series_id,
    period: row.period,
    value: parseFigure(row.value),
    status: row.status || null,
  }));
}

function readMaterialPrices(directory) {
  return listFilePaths(directory)
    .filter((filePath) => filePath.endsWith('.csv'))
    .flatMap((filePath) => parseMaterialPrices(readText(filePath)));
}

// Editions are in directories named YYYY-MM, so the last path is the newest.
function readPropertyIndices(directory) {
  return Object.keys(PROPERTY_INDEX_FILES).flatMap((fileName) => {
    const newestPath = listFilePaths(directory).findLast((filePath) => path.basename(filePath) === fileName);
    return newestPath ? parsePropertyIndices(readText(newestPath), fileName) : [];
  });
}

/** Reads the publishers' own files in an official files directory, any of which may be missing. */
export function readPublisherFiles(officialFilesDirectory) {
  const seriesPath = path.join(officialFilesDirectory, 'series/observations.csv');
  const statisticsDirectory = path.join(officialFilesDirectory, 'statistics');
  const buildingsPath = path.join(statisticsDirectory, 'bd/building-information-and-age-records.csv');
  const buildings = fs.existsSync(buildingsPath) ? parseBuildingRecords(readText(buildingsPath)) : null;
  return {
    observations: [
      ...(fs.existsSync(seriesPath) ? readObservationsCsv(seriesPath) : []),
      ...readMaterialPrices(path.join(statisticsDirectory, 'censtatd/material-prices')),
      ...readPropertyIndices(path.join(statisticsDirectory, 'rvd')),
      ...(buildings?.observations ?? []),
    ],
    records: buildings?.records ?? [],
  };
}

/** Where, in the official files directory, the content download stores what a source's adapter returned. */
export function getDownloadedSourcePath(sourceId) {
  return `statistics/downloaded/${sourceId}.json`;
}

export function readDownloadedSource(officialFilesDirectory, sourceId) {
  const filePath = path.join(officialFilesDirectory, getDownloadedSourcePath(sourceId));
  return fs.existsSync(filePath) ? JSON.parse(readText(filePath)) : null;
}
