import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useShowSnackbar } from '../contexts/SnackbarContext';
import { useAction } from './useAction';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();
  const [copyText] = useAction(async (text) => {
    await clipboard.copyText(text);
    showSnackbar(t('common.copied'));
  });
  return copyText;
}
