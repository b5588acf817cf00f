import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from '../utils/formatter';

/** @returns {import('../utils/formatter').Formatter} For the interface language. */
export function useFormatter() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(t, i18n.language), [t, i18n.language]);
}
