import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { colors } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { selectDocumentsTab, showLibrary } from '../../../store/documentsPaneSlice';
import { formatNumber } from '../../../utils/formatting';
import { KeyLegislation } from '../components/KeyLegislation';
import { RecentVersions } from '../components/RecentVersions';
import { getDocumentCounts } from '../documentRepository';

const COLLECTIONS = [
  { name: 'included', icon: 'library-outline', action: showLibrary('included') },
  { name: 'imported', icon: 'document-attach-outline', action: showLibrary('imported') },
  { name: 'links', icon: 'link-outline', action: showLibrary('links') },
  { name: 'papers', icon: 'newspaper-outline', action: selectDocumentsTab('indexes') },
];

export function DocumentsOverviewScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const countsQuery = useDatabaseQuery(getDocumentCounts);
  return (
    <DetailScreen title={t('documents.overview.title')} subtitle={t('documents.overview.subtitle')}>
      <QueryView query={countsQuery}>
        {(counts) => (
          <DetailScrollView>
            <RecentVersions />
            <KeyLegislation />
            <Section title={t('documents.overview.collections')}>
              <Card>
                {COLLECTIONS.map(({ name, icon, action }) => (
                  <ListRow
                    key={name}
                    hasChevron
                    icon={icon}
                    title={t(`documents.overview.names.${name}`)}
                    subtitle={t(`documents.overview.descriptions.${name}`)}
                    trailing={
                      <AppText isNumeric variant="title">
                        {formatNumber(counts[name])}
                      </AppText>
                    }
                    isLast={name === COLLECTIONS.at(-1).name}
                    onPress={() => dispatch(action)}
                  />
                ))}
              </Card>
            </Section>
            <AppText variant="caption" color={colors.textMuted}>
              {t('documents.overview.verificationNote')}
            </AppText>
          </DetailScrollView>
        )}
      </QueryView>
    </DetailScreen>
  );
}
