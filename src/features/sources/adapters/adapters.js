import { groupBy } from '../../../utils/collections';
import { parseRegister, REGISTER_SOURCE_ID, REGISTER_URL } from '../../directory/registerAdapter';
import { fetchBuildingRecords } from './buildingRecords';
import { fetchDailyWages, fetchMedianEarnings, fetchSiteWorkers } from './censusLabour';
import { COST_INDEX_TABLES, fetchCensusSeries, GDP_TABLES, OUTPUT_TABLES } from './censusSeries';
import { fetchLandTransactions } from './landTransactions';
import { fetchMaterialPrices } from './materialPrices';
import { fetchMonthlyDigest } from './monthlyDigest';
import { fetchDomesticCompletions, fetchPropertyIndices } from './propertyMarket';
import { BUILDING_SERVICES_INDEX, BUILDING_WORKS_INDEX, fetchTenderIndex } from './tenderIndices';

/** By source id. Each is `async (httpClient, since)`, and returns the parts of SourceData that it has. */
const ADAPTERS = {
  'archsd-building-works': (httpClient) => fetchTenderIndex(httpClient, BUILDING_WORKS_INDEX),
  'archsd-building-services': (httpClient) => fetchTenderIndex(httpClient, BUILDING_SERVICES_INDEX),
  'censtatd-cost-indices': (httpClient) => fetchCensusSeries(httpClient, COST_INDEX_TABLES),
  'censtatd-material-prices': fetchMaterialPrices,
  'rvd-property-indices': fetchPropertyIndices,
  'censtatd-output': (httpClient) => fetchCensusSeries(httpClient, OUTPUT_TABLES),
  'censtatd-gdp': (httpClient) => fetchCensusSeries(httpClient, GDP_TABLES),
  'site-workers': fetchSiteWorkers,
  'censtatd-earnings': fetchMedianEarnings,
  'censtatd-wages': fetchDailyWages,
  'bd-monthly-digest': fetchMonthlyDigest,
  'bd-building-records': fetchBuildingRecords,
  'rvd-completions': fetchDomesticCompletions,
  'landsd-transactions': fetchLandTransactions,
  [REGISTER_SOURCE_ID]: async ({ fetchText }) => ({
    companies: await parseRegister(await fetchText(REGISTER_URL)),
  }),
};

export const hasAdapter = (sourceId) => Object.hasOwn(ADAPTERS, sourceId);

// Publishers pad their tables with periods before a series began and after its latest figure.
function removeOuterGaps(observations) {
  const periods = observations
    .filter(({ value }) => value !== null)
    .map(({ period }) => period)
    .sort();
  return observations.filter(({ period }) => period >= periods[0] && period <= periods.at(-1));
}

/** @returns {Promise<import('../../../services/sourceFetcher').SourceData>} */
export async function runAdapter(sourceId, httpClient, since) {
  if (!hasAdapter(sourceId)) throw new Error(`No adapter for sourceId "${sourceId}"`);
  const { observations = [], records = [], ...otherData } = await ADAPTERS[sourceId](httpClient, since);
  const observationsBySeries = [...groupBy(observations, ({ seriesId }) => seriesId).values()]
    .map(removeOuterGaps)
    .filter((seriesObservations) => seriesObservations.length > 0);
  return {
    ...otherData,
    series: observationsBySeries.map(([{ seriesId }]) => ({ id: seriesId })),
    observations: observationsBySeries.flat(),
    records,
  };
}
