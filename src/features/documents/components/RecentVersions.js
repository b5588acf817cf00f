import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceLine } from '../../../components/SourceLine';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { clearRecentItems } from '../../../store/historySlice';
import { formatDocumentReference, formatVersionSource } from '../../../utils/citations';
import { useRecentVersions } from '../hooks/useRecentVersions';

/** Shows nothing until a document has been read. */
export function RecentVersions() {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useDispatch();
  const { openScreen } = usePaneNavigation();
  const versions = useRecentVersions();
  if (versions.length === 0) return null;
  return (
    <Section
      title={t('documents.overview.recent')}
      action={
        <Button
          variant="link"
          label={t('common.clear')}
          onPress={() => dispatch(clearRecentItems('versionIds'))}
        />
      }
    >
      <Card>
        {versions.map((version, index) => (
          <ListRow
            key={version.id}
            hasChevron
            icon="time-outline"
            title={formatter.localize(version.title)}
            isLast={index === versions.length - 1}
            onPress={() => openScreen('Reader', { versionId: version.id })}
          >
            <SourceLine
              parts={[formatDocumentReference(formatter, version), formatVersionSource(formatter, version)]}
            />
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
