import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { ProgressDialog } from '../../../components/ProgressDialog';
import { colors } from '../../../constants/theme';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorMessage } from '../../../utils/AppError';
import { countUserData } from '../backupTables';
import { useBackupTasks } from '../hooks/useBackupTasks';

const COUNTED_KINDS = ['projects', 'bookmarks', 'notes', 'imports', 'contacts', 'locations', 'favourites'];

function formatContents(t, counts) {
  const texts = COUNTED_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(`backup.counts.${kind}`, { count: counts[kind] }),
  );
  return texts.join(t('common.listSeparator')) || t('backup.onlySettings');
}

function ActionCard({ title, message, detail, error, children }) {
  const { t } = useFormatter();
  return (
    <Card isPadded>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {Boolean(detail) && <AppText weight="medium">{detail}</AppText>}
      {error && <Banner tone="error" message={getErrorMessage(t, error)} />}
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

export function BackupScreen() {
  const { t, formatDateTime } = useFormatter();
  const { task, confirmation, errors, startBackup, startRestore } = useBackupTasks();
  const counts = useDatabaseQuery(countUserData).data;
  const favouriteCount = useSelector((state) => state.favourites.length);
  const currentContents = formatContents(t, { ...counts, favourites: favouriteCount });
  return (
    <DetailScreen title={t('backup.title')}>
      <DetailScrollView>
        <Banner tone="info" icon="lock-closed-outline" message={t('backup.notInCloud')} />
        <ActionCard
          title={t('backup.backUpTitle')}
          message={t('backup.backUpMessage')}
          detail={t('backup.onThisDevice', { contents: currentContents })}
          error={errors.backup}
        >
          <Button variant="primary" icon="share-outline" label={t('backup.backUp')} onPress={startBackup} />
        </ActionCard>
        <ActionCard
          title={t('backup.restoreTitle')}
          message={t('backup.restoreMessage')}
          error={errors.restore}
        >
          <Button icon="folder-open-outline" label={t('backup.chooseFile')} onPress={startRestore} />
        </ActionCard>
      </DetailScrollView>
      {task && (
        <ProgressDialog
          title={t(`backup.tasks.${task.name}`)}
          message={t('backup.keepOpen')}
          progress={task.progress}
          onCancel={task.cancelTask}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          icon="alert-circle-outline"
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage', {
            date: formatDateTime(confirmation.manifest.created),
            backupContents: formatContents(t, confirmation.manifest.counts),
            currentContents,
          })}
          confirmLabel={t('backup.replace')}
          onConfirm={() => confirmation.answerWith(true)}
          onClose={() => confirmation.answerWith(false)}
        />
      )}
    </DetailScreen>
  );
}
