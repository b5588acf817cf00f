import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { containsHan } from '../../../search/normalization';
import { findTermsInText } from '../../dictionary/termMatching';

/** Offers the dictionary's English for the terms of a Chinese query, since much text is in English only. */
export function EnglishSuggestion({ queryText, onSearch }) {
  const { t } = useTranslation();
  const { data: terms = [] } = useDatabaseQuery(findTermsInText, [queryText], {
    isEnabled: containsHan(queryText),
  });
  const englishText = terms.map((term) => term.en).join(' ');
  if (!englishText) return null;
  return (
    <Button
      variant="primary"
      icon="language-outline"
      label={t('documents.search.tryEnglish', { text: englishText })}
      onPress={() => onSearch(englishText)}
    />
  );
}
