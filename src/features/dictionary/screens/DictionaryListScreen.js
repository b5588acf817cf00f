import { useTranslation } from 'react-i18next';
import { ListPane } from '../../../components/ListPane';
import { TermLookup } from '../components/TermLookup';

export function DictionaryListScreen() {
  const { t } = useTranslation();
  return (
    <ListPane title={t('common.tabs.Dictionary')}>
      <TermLookup />
    </ListPane>
  );
}
