import { View } from 'react-native';

/** Found by the label "PDF page N". Tests read `uri` and fire `pageChange` or `error` on that element. */
export function FakePdfView({ page = 1, ...props }) {
  return <View accessible aria-label={`PDF page ${page}`} page={page} {...props} />;
}
