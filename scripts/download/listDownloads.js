import {
  parseRegister,
  REGISTER_FILE_PATH,
  REGISTER_SOURCE_ID,
  REGISTER_URL,
  removePersonalData,
} from '../../src/features/directory/registerAdapter';
import { hasAdapter, runAdapter } from '../../src/features/sources/adapters/adapters';
import { selectValidFigures } from '../../src/features/sources/selectValidFigures';
import { createHttpClient } from '../../src/services/httpClient';
import { toLocalDate } from '../../src/utils/formatting';
import { getDownloadedSourcePath } from '../content/statistics/readFigures';
import { readCatalogue } from '../content/statistics/seriesCatalogue';
import { listLegislationDownloads } from './legislationDownloads';

// Longer than a refresh's timeout, since the building records are about 18 MB.
const DOWNLOAD_TIMEOUT_MS = 120000;

async function fetchStatisticsFile(httpClient, { id, definitions }) {
  const sourceData = await runAdapter(id, httpClient, null);
  const figures = selectValidFigures(sourceData, definitions);
  if (figures.observations.length === 0) throw new Error(`Source "${id}" returned no observations`);
  return {
    relativePath: getDownloadedSourcePath(id),
    content: JSON.stringify({
      retrievedOn: toLocalDate(new Date()),
      institution: sourceData.institution,
      ...figures,
    }),
  };
}

async function fetchRegisterFile({ fetchText }) {
  const content = await removePersonalData(await fetchText(REGISTER_URL));
  if ((await parseRegister(content)).length === 0) throw new Error('The register has no companies');
  return { relativePath: REGISTER_FILE_PATH, content };
}

/** Returns the downloads of runDownloads. `resolveUrl` maps a publisher's URL to the one that is requested. */
export function listDownloads(resolveUrl) {
  const httpOptions = { resolveUrl, timeoutMs: DOWNLOAD_TIMEOUT_MS };
  const httpClient = createHttpClient(httpOptions);
  return [
    ...readCatalogue()
      .filter(({ id }) => hasAdapter(id))
      .map((source) => ({ name: source.id, fetchFile: () => fetchStatisticsFile(httpClient, source) })),
    { name: REGISTER_SOURCE_ID, fetchFile: () => fetchRegisterFile(httpClient) },
    ...listLegislationDownloads(httpOptions),
  ];
}
