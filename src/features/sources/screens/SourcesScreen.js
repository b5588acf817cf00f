import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useServices } from '../../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { RefreshSummary } from '../components/RefreshSummary';
import { SourceRow } from '../components/SourceRow';
import { useRefresh } from '../hooks/useRefresh';
import { listSources } from '../sourceRepository';

function SourceSection({ title, sources, onRetry }) {
  if (sources.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {sources.map((source, index) => (
          <SourceRow
            key={source.id}
            source={source}
            isLast={index === sources.length - 1}
            onRetry={source.status === 'failed' ? onRetry : null}
          />
        ))}
      </Card>
    </Section>
  );
}

function SourceList({ sources, startRefresh, stopRefresh }) {
  const { t } = useTranslation();
  const { SourceFetcherControl } = useServices();
  const refreshableSources = sources.filter(({ isRefreshable }) => isRefreshable);
  const isUpdating = sources.some(({ status }) => status === 'updating');
  return (
    <DetailScrollView>
      <RefreshSummary sources={refreshableSources} onStart={() => startRefresh()} onCancel={stopRefresh} />
      {SourceFetcherControl && <SourceFetcherControl />}
      <SourceSection
        title={t('sources.refreshableSection')}
        sources={refreshableSources}
        onRetry={isUpdating ? null : startRefresh}
      />
      <SourceSection
        title={t('sources.releaseSection')}
        sources={sources.filter(({ isRefreshable }) => !isRefreshable)}
      />
    </DetailScrollView>
  );
}

export function SourcesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(listSources);
  const refresh = useRefresh();
  const startRequestedRefresh = useEffectEvent(() => refresh.startRefresh());
  useEffect(() => {
    if (params?.startsRefresh) startRequestedRefresh();
  }, [params]);
  return (
    <DetailScreen title={t('sources.title')} subtitle={t('sources.subtitle')}>
      <QueryView query={query}>{(sources) => <SourceList sources={sources} {...refresh} />}</QueryView>
    </DetailScreen>
  );
}
