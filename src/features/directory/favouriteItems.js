import { formatCompanySource, getCompanyNames } from './companyFormatting';

export { listCompanies as listCompanyFavourites } from './companyRepository';

export function describeCompanyFavourite(formatter, company) {
  const { name, otherName } = getCompanyNames(formatter, company);
  return {
    title: name,
    subtitle: otherName,
    sourceParts: [formatCompanySource(formatter, company)],
    route: { name: 'Company', params: { companyId: company.id } },
  };
}
