import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceFooter } from '../../../components/SourceLine';
import { colors } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOfficialLink } from '../../../hooks/useOfficialLink';
import { getPaper } from '../indexRepository';
import { DocumentTitle } from './DocumentTitle';

function MeetingsSection({ meetings }) {
  const { t, formatDate } = useFormatter();
  const openOfficialLink = useOfficialLink();
  return (
    <Section title={t('indexes.meetings')}>
      <Card>
        {meetings.map(({ date, url }, index) => (
          <ListRow
            key={date}
            role="link"
            icon="calendar-outline"
            title={formatDate(date)}
            subtitle={t('indexes.openMeeting')}
            trailing={<Icon name="open-outline" color={colors.accent} />}
            isLast={index === meetings.length - 1}
            onPress={() => openOfficialLink(url)}
          />
        ))}
      </Card>
    </Section>
  );
}

function ItemsSection({ items }) {
  const { t, localize } = useFormatter();
  return (
    <Section title={t('indexes.items')}>
      <Card>
        {items.map(({ number, title }, index) => (
          <ListRow
            key={number}
            trailing={Boolean(number) && <Badge label={number} />}
            isLast={index === items.length - 1}
          >
            <AppText>{localize(title)}</AppText>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}

export function PaperDetails({ paperId }) {
  const { t, localize, formatInstitution, formatSourceDate } = useFormatter();
  const paperQuery = useDatabaseQuery(getPaper, [paperId]);
  return (
    <DetailQueryView query={paperQuery}>
      {(paper) => (
        <DetailScreen
          title={paper.reference}
          subtitle={localize(paper.sourceName)}
          actions={<FavouriteStar itemType="paper" itemId={paper.id} />}
          footer={
            <SourceFooter
              parts={[formatInstitution(paper.institution), formatSourceDate(paper)]}
              officialUrl={paper.officialUrl}
            />
          }
        >
          <DetailScrollView>
            <DocumentTitle title={paper.title}>
              <Badge tone="info" label={t(`indexes.names.${paper.body}`)} />
              {Boolean(paper.items[0].number) && (
                <Badge label={t('indexes.itemNumber', { number: paper.items[0].number })} />
              )}
            </DocumentTitle>
            <MeetingsSection meetings={paper.meetings} />
            {paper.items.length > 1 && <ItemsSection items={paper.items} />}
            <Banner tone="info" message={t('indexes.paperNotice')} />
          </DetailScrollView>
        </DetailScreen>
      )}
    </DetailQueryView>
  );
}
