import { ChipRow } from '../../../components/Chip';
import { FilterChip } from '../../../components/FilterChip';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  ALL_VERSIONS,
  listFilterValues,
  NEWEST_VERSIONS,
  OLDER_VERSIONS,
  toLabelFilter,
} from '../search/searchFilters';

function createFilterOptions(
  { t, formatInstitution },
  { institutions = [], docTypes = [], versionLabels = [], languages = [] } = {},
) {
  const createOptions = (values, getLabel) => [
    { value: null, label: t('common.all') },
    ...values.map((value) => ({ value, label: getLabel(value) })),
  ];
  return {
    institution: createOptions(institutions, formatInstitution),
    docType: createOptions(docTypes, (docType) => t(`documents.types.${docType}`)),
    version: [
      ...[NEWEST_VERSIONS, ALL_VERSIONS, OLDER_VERSIONS].map((value) => ({
        value,
        label: t(`documents.versionFilters.${value}`),
      })),
      ...versionLabels.map((label) => ({ value: toLabelFilter(label), label })),
    ],
    origin: createOptions(['included', 'imported'], (origin) => t(`documents.groups.${origin}`)),
    language: createOptions(languages, (language) => t(`common.languages.${language}`)),
  };
}

export function SearchFilters({ filters, onChange }) {
  const formatter = useFormatter();
  const filterOptions = createFilterOptions(formatter, useDatabaseQuery(listFilterValues).data);
  return (
    <ChipRow>
      {Object.entries(filterOptions).map(([name, options]) => (
        <FilterChip
          key={name}
          label={formatter.t(`documents.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </ChipRow>
  );
}
