import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '../constants/theme';
import { getErrorMessage } from '../utils/AppError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryTooLongState } from './QueryTooLongState';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size={28} aria-label={t('common.loading')} />
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.code === 'common.queryTooLong') return <QueryTooLongState />;
  return (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={getErrorMessage(t, error)}
    >
      <Button icon="refresh-outline" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** Shows a query's loading, error or missing (null) state, else `children(data)`. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <LoadingState />;
  if (query.data === null) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
});
