import { memo } from 'react';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { HighlightedText } from '../../../components/HighlightedText';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { findHighlights } from '../../../search/highlighting';
import { parseQuery } from '../../../search/queryParsing';
import { joinDetails } from '../../../utils/formatting';
import { getCompanyNames } from '../companyFormatting';
import { findMatchingRegistration } from '../companySearch';
import { CompanyBadges } from './CompanyBadges';

const MAX_BADGE_COUNT = 2;
const NO_BREAK_SPACE = '\u00a0';

export const CompanyRow = memo(function CompanyRow({ company, queryText, isSelected }) {
  const { openScreen } = usePaneNavigation();
  const { name, otherName } = getCompanyNames(useFormatter(), company);
  const number = findMatchingRegistration(company, queryText).number.replaceAll(' ', NO_BREAK_SPACE);
  const details = joinDetails([otherName, number]);
  const terms = parseQuery(queryText, { isLastWordPrefix: true });
  return (
    <ListRow
      isSelected={isSelected}
      trailing={<FavouriteMark itemType="company" itemId={company.id} />}
      onPress={() => openScreen('Company', { companyId: company.id })}
    >
      <HighlightedText weight="semibold" text={name} highlights={findHighlights(name, terms)} />
      <HighlightedText
        variant="caption"
        color={colors.textSecondary}
        text={details}
        highlights={findHighlights(details, terms)}
      />
      <CompanyBadges company={company} maxCount={MAX_BADGE_COUNT} />
    </ListRow>
  );
});
