import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { clearRecentItems } from '../../../store/historySlice';
import { useRecentVersions } from '../hooks/useRecentVersions';
import { VersionLinks } from './VersionLinks';

/** Shows nothing until a document has been read. */
export function RecentVersions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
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
      <VersionLinks versions={versions} icon="time-outline" />
    </Section>
  );
}
