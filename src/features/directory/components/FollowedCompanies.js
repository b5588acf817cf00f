import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { colors } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { changeDirectoryFilters, NO_DIRECTORY_FILTERS } from '../../../store/directoryFiltersSlice';
import { joinDetails } from '../../../utils/formatting';
import { getCompanyNames } from '../companyFormatting';
import { listFollowedCompanies } from '../companyRepository';
import { useFavouriteCompanyIds } from '../hooks/useFavouriteCompanyIds';
import { getRegistrationStatus } from '../registrationStatus';
import { StatusBadge } from './StatusBadge';

const MAX_COMPANY_COUNT = 8;

function FollowedCompanyRow({ company, isLast }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const { name, otherName } = getCompanyNames(formatter, company);
  const { id, isListed, registrations, contactCount, noteCount } = company;
  const status = registrations.map((registration) => getRegistrationStatus(registration)).find(Boolean);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        otherName,
        contactCount > 0 && formatter.t('directory.contactCount', { count: contactCount }),
        noteCount > 0 && formatter.t('directory.noteCount', { count: noteCount }),
        !isListed && formatter.t('directory.unlisted'),
      ])}
      trailing={<FavouriteMark itemType="company" itemId={id} />}
      hasChevron
      isLast={isLast}
      onPress={() => openScreen('Company', { companyId: id })}
    >
      {isListed && <StatusBadge status={status} />}
    </ListRow>
  );
}

/** The companies that the user has starred or written about, with any registration that needs a check. */
export function FollowedCompanies() {
  const { t } = useFormatter();
  const dispatch = useDispatch();
  const query = useDatabaseQuery(listFollowedCompanies, [useFavouriteCompanyIds(), MAX_COMPANY_COUNT], {
    keepsPreviousData: true,
  });
  const showAll = () => dispatch(changeDirectoryFilters({ ...NO_DIRECTORY_FILTERS, hasRecords: true }));
  const hasRecords = query.data?.some((company) => company.contactCount + company.noteCount > 0);
  return (
    <Section
      title={t('directory.yourCompanies')}
      action={hasRecords && <Button variant="link" label={t('directory.showInList')} onPress={showAll} />}
    >
      <QueryView query={query}>
        {(companies) => (
          <Card isPadded={companies.length === 0}>
            {companies.length === 0 && (
              <AppText color={colors.textSecondary}>{t('directory.yourCompaniesHint')}</AppText>
            )}
            {companies.map((company) => (
              <FollowedCompanyRow key={company.id} company={company} isLast={company === companies.at(-1)} />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
