import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { shareExportFile } from '../../sharing/shareExportFile';
import { createSpreadsheet } from '../../sharing/spreadsheet';

/** Shares the `{baseName, sheets}` that `createWorkbook()` returns as an xlsx file. */
export function ExportButton({ createWorkbook, style }) {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const [exportWorkbook, isExporting] = useAction(async () => {
    const { baseName, sheets } = createWorkbook();
    await shareExportFile(services, { baseName, extension: 'xlsx', content: createSpreadsheet(sheets) });
    showSnackbar(t('statistics.export.done'));
  });
  return (
    <Button
      icon="share-outline"
      label={t('common.export')}
      isBusy={isExporting}
      onPress={exportWorkbook}
      style={style}
    />
  );
}
