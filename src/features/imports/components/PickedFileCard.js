import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVersion } from '../../../utils/citations';
import { formatFileSize } from '../../../utils/formatting';
import { findVersionByContent } from '../importRepository';

/** The chosen file, and the version that already holds it, if any. */
export function PickedFileCard({ file, isPicking, onChange }) {
  const formatter = useFormatter();
  const { t, localize } = formatter;
  const { openScreen } = usePaneNavigation();
  const { data: duplicate } = useDatabaseQuery(findVersionByContent, [file.contentHash]);
  return (
    <>
      <Card>
        <ListRow
          isLast
          icon="document-text-outline"
          title={file.name}
          subtitle={formatFileSize(file.size)}
          actions={
            <Button variant="link" label={t('imports.changeFile')} isBusy={isPicking} onPress={onChange} />
          }
        />
      </Card>
      {duplicate && (
        <Banner
          message={t('imports.duplicate', {
            title: localize(duplicate.title),
            version: formatVersion(formatter, duplicate),
          })}
          action={
            <Button
              variant="link"
              label={t('common.open')}
              onPress={() => openScreen('Reader', { versionId: duplicate.id })}
            />
          }
        />
      )}
    </>
  );
}
