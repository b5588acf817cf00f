import { selectValidFigures } from '../../src/features/sources/selectValidFigures';
import { uniqueBy } from '../../src/utils/collections';
import { addSeriesSource } from './statistics/addSeriesSource';
import { readDownloadedSource, readObservationsCsv, readPublisherFiles } from './statistics/readFigures';
import { readCatalogue } from './statistics/seriesCatalogue';

// When content/series/observations.csv and the mirrored publisher files were collected.
const COLLECTION_DATE = '2027-01-11';
const NO_FIGURES = { observations: [], records: [] };

export async function addStatistics(transaction, { officialFilesDirectory }) {
  const committedFigures = { ...NO_FIGURES, observations: readObservationsCsv('series/observations.csv') };
  const mirroredFigures = officialFilesDirectory ? readPublisherFiles(officialFilesDirectory) : NO_FIGURES;

  for (const source of readCatalogue()) {
    const downloaded = officialFilesDirectory && readDownloadedSource(officialFilesDirectory, source.id);
    const official = selectValidFigures(downloaded ?? mirroredFigures, source.definitions);
    const committed = selectValidFigures(committedFigures, source.definitions);
    // The official figure comes first, so it takes precedence over a committed one.
    const observations = uniqueBy(
      [...official.observations, ...committed.observations],
      ({ seriesId, period }) => `${seriesId} ${period}`,
    );
    await addSeriesSource(
      transaction,
      { ...source, institution: downloaded?.institution ?? source.institution },
      { observations, records: official.records, retrievedOn: downloaded?.retrievedOn ?? COLLECTION_DATE },
    );
  }
}
