import { createSeries } from '../../../test/helpers/createSeries';
import { createTestFormatter } from '../../../test/helpers/testFormatter';
import { resolveRange } from './periodRanges';
import { formatPeriodRange } from './seriesFormatting';
import { createTimeline } from './seriesViews';
import { createSeriesWorkbook } from './workbooks';

// Jest's process.env is a copy, which does not set the time zone.
const hostEnvironment = process.getBuiltinModule('node:process').env;
const originalTimeZone = hostEnvironment.TZ;

afterAll(() => {
  if (originalTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = originalTimeZone;
});

describe.each([
  ['America/Los_Angeles', 480],
  ['Asia/Hong_Kong', -480],
])('on a device in %s', (timeZone, offsetMinutes) => {
  const formatter = createTestFormatter();

  beforeAll(() => {
    hostEnvironment.TZ = timeZone;
    if (new Date(2026, 0, 1).getTimezoneOffset() !== offsetMinutes)
      throw new Error(`TZ "${timeZone}" was not applied`);
  });

  test('periods do not shift', () => {
    const range = resolveRange({ preset: 'oneYear' }, { from: '2020-01', to: '2026-01' }, 'monthly');
    expect(formatPeriodRange(formatter, range)).toBe('Jan 2025 – Jan 2026');
  });

  test('the version date and the period of an export do not shift', () => {
    const timeline = createTimeline([
      createSeries({ '2026-01': 1 }, { frequency: 'monthly', sourceDate: '2026-01-01' }),
    ]);
    const { rows } = createSeriesWorkbook(formatter, { timeline, view: 'values' }).sheets[0];
    expect(rows).toContainEqual(['Test Office · Version 3 · Updated 1 Jan 2026']);
    expect(rows.at(-1)[0]).toBe('2026-01');
  });
});
