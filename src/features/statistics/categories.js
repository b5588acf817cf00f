import { listSeriesDetails, listSeriesSummariesByIds } from './seriesRepository';

/** The tile shows `headlineId`, which has its own short caption. The overview adds `otherKeyIds`. */
const CATEGORIES = [
  {
    id: 'costs_prices',
    icon: 'cube-outline',
    headlineId: 'material-cost-index-steel-reinforcement',
    otherKeyIds: ['material-cost-index-cement'],
  },
  {
    id: 'output_economy',
    icon: 'trending-up-outline',
    headlineId: 'construction-output-nominal',
    otherKeyIds: [],
  },
  {
    id: 'wages_employment',
    icon: 'people-outline',
    headlineId: 'daily-wage-bar-bender-and-fixer',
    otherKeyIds: ['daily-wage-general-workers-and-labourers', 'site-workers-total'],
  },
  {
    id: 'starts_completions',
    icon: 'business-outline',
    headlineId: 'occupation-permits',
    otherKeyIds: ['consents-to-commence'],
  },
  { id: 'land', icon: 'map-outline', headlineId: 'land-area-sold', otherKeyIds: [] },
  {
    id: 'tender_index',
    icon: 'pricetags-outline',
    headlineId: 'building-works-tender-price-index',
    otherKeyIds: [],
  },
];

// A pack built without the official files lacks some headline series; the category's first stands in.
async function resolveCategories(database) {
  const rows = await database.getAll(
    'SELECT category, json_group_array(id ORDER BY position) AS ids_json FROM series GROUP BY category',
  );
  return CATEGORIES.map((category) => {
    const seriesIds = rows.find((row) => row.category === category.id)?.ids ?? [];
    const isFallback = !seriesIds.includes(category.headlineId);
    return { ...category, isFallback, headlineId: isFallback ? seriesIds[0] : category.headlineId };
  });
}

/** The six categories, each with the summary of its `headline` series, or null where it has no series. */
export async function listCategoryTiles(database) {
  const categories = await resolveCategories(database);
  const summaries = await listSeriesSummariesByIds(
    database,
    categories.map((category) => category.headlineId),
  );
  return categories.map(({ id, icon, isFallback, headlineId }) => ({
    id,
    icon,
    isFallback,
    headline: summaries.find((summary) => summary.id === headlineId) ?? null,
  }));
}

/** The key series of every category with their observations; tender prices come first. */
export async function listKeySeries(database) {
  const categories = await resolveCategories(database);
  const seriesIds = [categories.at(-1), ...categories.slice(0, -1)].flatMap((category) => [
    category.headlineId,
    ...category.otherKeyIds,
  ]);
  return listSeriesDetails(database, [...new Set(seriesIds)]);
}
