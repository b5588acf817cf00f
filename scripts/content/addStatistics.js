import { uniqueBy } from '../../src/utils/collections';
import { addSeriesSource } from './statistics/addSeriesSource';
import { readDownloadedSource, readObservationsCsv, readPublisherFiles } from './statistics/readFigures';
import { readCatalogue } from './statistics/seriesCatalogue';

// When content/series/observations.csv and the mirrored publisher files were collected.
const COLLECTION_DATE = '2027-01-11';

export async function addStatistics(transaction, { officialFilesDirectory }) {
  const committedObservations = readObservationsCsv('series/observations.csv');
  const mirrored = officialFilesDirectory ? readPublisherFiles(officialFilesDirectory) : { observations: [], records: [] };

  for (const source of readCatalogue()) {
    const downloaded = officialFilesDirectory && readDownloadedSource(officialFilesDirectory, source.id);
    const { observations, records, retrievedOn = COLLECTION_DATE, institution = source.institution } = downloaded ?? mirrored;
    const seriesIds = new Set(source.definitions.map((definition) => definition.id));
    // The publisher's figure comes first, so it takes precedence over a committed one.
    const mergedObservations = uniqueBy(
      [...observations, ...committedObservations].filter(({ seriesId }) => seriesIds.has(seriesId)),
      ({ seriesId, period }) => `${seriesId} ${period}`,
    );
    await addSeriesSource(transaction, { ...source, institution }, {
      observations: mergedObservations,
      records: records.filter(({ seriesId }) => seriesIds.has(seriesId)),
      retrievedOn,
    });
  }
}
