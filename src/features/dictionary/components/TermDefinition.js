import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatChinese } from '../termFormatting';

/** A glossary definition in both languages, that of the interface first. */
export function TermDefinition({ definition }) {
  const formatter = useFormatter();
  const texts = [definition.en, formatChinese(formatter, definition)];
  const [firstText, secondText] = formatter.language === 'en' ? texts : texts.toReversed();
  return (
    <>
      <AppText selectable variant="reading">
        {firstText}
      </AppText>
      <AppText selectable variant="reading" color={colors.textSecondary}>
        {secondText}
      </AppText>
    </>
  );
}
