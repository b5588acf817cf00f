import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ListPane } from '../../../components/ListPane';
import { QueryView } from '../../../components/QueryView';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getRegisterSource } from '../companyRepository';
import { CompanySearch } from '../components/CompanySearch';
import { EmptyRegisterState } from '../components/EmptyRegisterState';
import { useRecordExport } from '../hooks/useRecordExport';

export function DirectoryListScreen() {
  const { t } = useTranslation();
  const sourceQuery = useDatabaseQuery(getRegisterSource);
  const [exportRecords, isExporting] = useRecordExport();
  return (
    <ListPane
      title={t('common.tabs.Directory')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('directory.exportAll')}
          isDisabled={isExporting}
          onPress={exportRecords}
        />
      }
    >
      {sourceQuery.data === null ? (
        <EmptyRegisterState />
      ) : (
        <QueryView query={sourceQuery}>{(source) => <CompanySearch source={source} />}</QueryView>
      )}
    </ListPane>
  );
}
