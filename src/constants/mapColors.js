import { colors } from './theme';

export const mapColors = {
  sea: '#CFE2F3',
  shallows: '#DDEBF8',
  coast: '#A3BED9',
  territory: '#FBFCFA',
  region: '#E9EDF1',
  grid: 'rgba(71, 85, 105, 0.1)',
  waterLabel: '#36618E',
  site: colors.accent,
  userPlace: '#C2410C',
  cluster: colors.primary,
  clusterHalo: 'rgba(45, 58, 75, 0.18)',
  positionHalo: 'rgba(37, 99, 235, 0.2)',
  panel: 'rgba(255, 255, 255, 0.85)',
};
