import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../helpers/renderApp';
import { openSeries, touchChart } from '../helpers/seriesActions';

// On a phone, the sixth of the twelve bars of the sample.
const DECEMBER_BAR_X = 180;

test('acceptance 3: a wage series cannot be compared with a tender price index, and the reason shows', async () => {
  await renderApp();
  await openSeries(/Tender price indices/, /Sample tender price index/);
  await pressControl('Add to compare');
  await typeText('Search series', 'carpenter');

  await pressControl(/Sample daily wage: Carpenter/, 'checkbox');

  const wageRow = screen.getByRole('checkbox', { name: /Sample daily wage: Carpenter/ });
  expect(wageRow).toBeDisabled();
  expect(wageRow).toHaveTextContent(/Different unit: HK\$ per day, not Index \(1970 Q1 = 100\)/);
  expect(screen.getByText('1 of 4 chosen')).toBeOnTheScreen();
});

test('acceptance 4: tapping a month with a count of 12 lists exactly 12 records', async () => {
  await renderApp();
  await openSeries(/Starts and completions/, /Sample buildings completed/);
  await touchChart('chart-scrub', DECEMBER_BAR_X);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Dec 2025, Sample buildings completed: 12',
  });

  await touchChart('chart-tap', DECEMBER_BAR_X);

  expect(await screen.findByRole('heading', { name: '12 records' })).toBeOnTheScreen();
  expect(await screen.findAllByRole('link', { name: /^Official source of Sample site 6\d\d$/ })).toHaveLength(
    12,
  );
  expect(screen.getAllByRole('link', { name: /^Official source of/ })).toHaveLength(12);
});
