import { filterSeries, parseSeriesQuery } from './seriesSearch';

function createSummary(id, en, zhHant) {
  const name = { en, zhHant };
  return { id, name, groupName: { en: 'Construction' }, unitName: { en: 'HK$ per m²' } };
}

const SERIES_LIST = [
  createSummary('labourer', 'Daily wage: General workers and labourers', '每日工資：普通工人'),
  createSummary('sand', 'Wholesale price: Sand', '批發價：沙'),
  createSummary('tiles', 'Wholesale price: Non-slip floor tiles', '批發價：防滑地磚'),
];

test.each([
  ['sand', ['sand']],
  ['ＳＡＮＤ', ['sand']],
  ['wages labour', ['labourer']],
  ['constructi tile', ['tiles']],
  ['nonslip', ['tiles']],
  ['工资', ['labourer']],
  ['批發 地磚', ['tiles']],
  ['sand 地磚', []],
  ['  " * ', ['labourer', 'sand', 'tiles']],
])('"%s" finds %j', (queryText, expectedIds) => {
  expect(filterSeries(SERIES_LIST, parseSeriesQuery(queryText)).map((series) => series.id)).toEqual(
    expectedIds,
  );
});
