import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

const MIN_WIDE_WIDTH = 760;
const MIN_LARGE_WIDTH = 1000;
const MIN_WIDE_DETAIL_WIDTH = 600;

/** Follows the app's window, which is narrower than the screen in iPad Split View. */
export function useLayout() {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isWide = width >= MIN_WIDE_WIDTH;
  const wideListWidth = width >= MIN_LARGE_WIDTH ? 360 : 312;
  const detailWidth = isWide ? width - sizes.railWidth - wideListWidth : width;
  const isDetailWide = detailWidth >= MIN_WIDE_DETAIL_WIDTH;
  return {
    isWide,
    listWidth: isWide ? wideListWidth : width,
    detailWidth,
    isDetailWide,
    detailPadding: isDetailWide ? spacing.xxl : spacing.lg,
  };
}
