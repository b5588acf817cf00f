import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/SearchField';
import { useFieldText } from '../../../hooks/useFieldText';

/** Keeps the draft to itself, so that a keystroke does not render the answer again. Clearing it asks ''. */
export function QuestionField({ question, onAsk }) {
  const { t } = useTranslation();
  const [draft, changeDraft] = useFieldText(question, (text) => text === '' && onAsk(''));
  return (
    <SearchField
      icon="chatbubble-ellipses-outline"
      placeholder={t('ask.placeholder')}
      value={draft}
      onChangeText={changeDraft}
      onSubmitEditing={() => onAsk(draft)}
    />
  );
}
