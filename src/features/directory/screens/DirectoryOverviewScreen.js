import { AppText } from '../../../components/AppText';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { SourceFooter } from '../../../components/SourceLine';
import { colors } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { countCompaniesByTrade, getRegisterSource } from '../companyRepository';
import { FollowedCompanies } from '../components/FollowedCompanies';
import { TradeTiles } from '../components/TradeTiles';

export function DirectoryOverviewScreen() {
  const { t, localize, formatSource } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const source = useDatabaseQuery(getRegisterSource).data;
  const countsQuery = useDatabaseQuery(countCompaniesByTrade);
  return (
    <DetailScreen
      title={t('directory.overviewTitle')}
      subtitle={t('directory.overviewSubtitle')}
      footer={
        source && (
          <SourceFooter
            parts={[localize(source.name), formatSource(source)]}
            onPress={() => openScreen('Sources')}
          />
        )
      }
    >
      <DetailScrollView>
        <Section title={t('directory.byTrade')}>
          {source === null ? (
            <AppText color={colors.textSecondary}>{t('directory.noTradeCounts')}</AppText>
          ) : (
            <QueryView query={countsQuery}>{(counts) => <TradeTiles counts={counts} />}</QueryView>
          )}
        </Section>
        <FollowedCompanies />
      </DetailScrollView>
    </DetailScreen>
  );
}
