import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTab, pressControl } from './renderApp';

/** Opens a series from Data's tiles. Both arguments are regular expressions for accessible names. */
export async function openSeries(categoryName, seriesName) {
  await openTab('Data');
  await pressControl(categoryName);
  await pressControl(seriesName);
  await screen.findByRole('adjustable', { name: 'Chart' });
}

/** Performs 'chart-tap' or 'chart-scrub' at `x` points from the chart's left edge. */
export function touchChart(gestureTestId, x) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x }));
  return act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}
