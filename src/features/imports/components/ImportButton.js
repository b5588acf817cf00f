import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useLayout } from '../../../hooks/useLayout';

export function ImportButton() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openScreen } = usePaneNavigation();
  const props = { icon: 'add', label: t('imports.importPdf'), onPress: () => openScreen('Import') };
  return isWide ? <Button {...props} /> : <IconButton size={26} {...props} />;
}
