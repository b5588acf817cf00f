import { Section } from '../../../components/Section';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectDefaultVersion } from '../documentDescriptions';
import { listDocumentsByIds } from '../documentRepository';
import { useRecentVersions } from '../hooks/useRecentVersions';
import { VersionLinks } from './VersionLinks';

// Building control, planning, site safety and payment.
const KEY_DOCUMENT_IDS = ['cap-123', 'cap-123F', 'cap-59I', 'cap-652'];

/** Chapters to start from, without those that RecentVersions already lists. */
export function KeyLegislation() {
  const { t, language } = useFormatter();
  const { data: documents = [] } = useDatabaseQuery(listDocumentsByIds, [KEY_DOCUMENT_IDS]);
  const recentDocumentIds = useRecentVersions().map((version) => version.documentId);
  const versions = documents
    .filter(({ id }) => !recentDocumentIds.includes(id))
    .flatMap((document) => selectDefaultVersion(document.versions, language) ?? []);
  if (versions.length === 0) return null;
  return (
    <Section title={t('documents.overview.keyLegislation')}>
      <VersionLinks versions={versions} icon="book-outline" />
    </Section>
  );
}
