import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceLine } from '../../../components/SourceLine';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentName, formatVersionSource } from '../../../utils/citations';
import { joinDetails } from '../../../utils/formatting';
import { listRecentBookmarks } from '../bookmarkRepository';
import { PROJECT_TABS } from '../projectCounts';

export function ProjectsOverviewScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const bookmarks = useDatabaseQuery(listRecentBookmarks).data ?? [];
  return (
    <DetailScreen title={t('projects.overviewTitle')} subtitle={t('projects.overviewSubtitle')}>
      <DetailScrollView>
        {bookmarks.length > 0 && (
          <Section title={t('projects.recentBookmarks')}>
            <Card>
              {bookmarks.map(({ id, label, projectName, passage }, index) => (
                <ListRow
                  key={id}
                  hasChevron
                  icon="bookmark"
                  title={label}
                  subtitle={joinDetails([projectName, formatDocumentName(formatter, passage)])}
                  isLast={index === bookmarks.length - 1}
                  onPress={() =>
                    openScreen('Reader', { versionId: passage.versionId, passageId: passage.id })
                  }
                >
                  <SourceLine parts={[formatVersionSource(formatter, passage)]} />
                </ListRow>
              ))}
            </Card>
          </Section>
        )}
        <Section title={t('projects.contentsTitle')}>
          <Card>
            {PROJECT_TABS.map(({ name, icon }, index) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`projects.tabs.${name}`)}
                subtitle={t(`projects.empty.${name}.message`)}
                isLast={index === PROJECT_TABS.length - 1}
              />
            ))}
          </Card>
        </Section>
      </DetailScrollView>
    </DetailScreen>
  );
}
