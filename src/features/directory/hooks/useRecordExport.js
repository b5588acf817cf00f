import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppError } from '../../../utils/AppError';
import { shareExportFile } from '../../sharing/shareExportFile';
import { createSpreadsheet } from '../../sharing/spreadsheet';
import { getCompanyNames } from '../companyFormatting';
import { listRecords } from '../recordRepository';
import { createRecordSheets } from '../recordSheets';

/** Returns the action that shares the contacts and notes of one company, or of all, as a spreadsheet. */
export function useRecordExport(companyId = null) {
  const formatter = useFormatter();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  return useAction(async () => {
    const records = await listRecords(services.database, companyId);
    if (records.companies.length === 0) {
      throw new AppError('directory.nothingToExport', `No contact or note exists for companyId ${companyId}`);
    }
    await shareExportFile(services, {
      baseName: companyId
        ? getCompanyNames(formatter, records.companies[0]).name
        : formatter.t('directory.records'),
      extension: 'xlsx',
      content: createSpreadsheet(createRecordSheets(formatter, records)),
    });
    showSnackbar(formatter.t('directory.exported'));
  });
}
