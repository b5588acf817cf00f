import { toSearchKey } from '../../search/normalization';
import { groupBy } from '../../utils/collections';
import { createSearchKey, splitNameWords, toFullWords, toSortKey } from './companyKeys';
import { MINOR_WORKS_CLASSES, TRADES } from './trades';

const compareText = (left, right) => Number(left > right) - Number(left < right);

function compareEntries(left, right) {
  const tradeOrder = TRADES.indexOf(left.trade) - TRADES.indexOf(right.trade);
  return tradeOrder || compareText(left.number, right.number);
}

// A limited company's English name is unique by law. Unincorporated firms often share one.
function getIdentity({ nameEn, nameZh }) {
  const words = toFullWords(nameEn);
  const isLimited = words.at(-1) === 'limited';
  return { isLimited, key: isLimited ? words.join('') : `${words.join('')} ${toSearchKey(nameZh ?? '')}` };
}

function createCompany(entries) {
  const [{ identity, number, nameEn }] = entries;
  const company = {
    id: `bd-${identity.isLimited ? identity.key : splitNameWords(number).join('-')}`,
    nameEn,
    nameZh: entries.find((entry) => entry.nameZh)?.nameZh ?? null,
    district: entries.find((entry) => entry.district)?.district ?? null,
    trades: TRADES.filter((trade) => entries.some((entry) => entry.trade === trade)),
    classes: MINOR_WORKS_CLASSES.filter((name) => entries.some((entry) => entry.classes.includes(name))),
    registrations: entries.map(({ identity, nameEn, nameZh, district, ...registration }) => registration),
  };
  const sortKey = toSortKey(toFullWords(nameEn ?? company.nameZh));
  return { ...company, sortKey, searchKey: createSearchKey(company) };
}

// Two registrations in one register under an unincorporated name belong to different firms.
function separateNamesakes(entries) {
  const tradeCount = new Set(entries.map((entry) => entry.trade)).size;
  const isOneCompany = entries[0].identity.isLimited || tradeCount === entries.length;
  return isOneCompany ? [entries] : entries.map((entry) => [entry]);
}

/**
 * Returns one company per name. Each of `entries` is a registration with its names, and `yieldIfDue` is
 * the result of createTimeSlicer.
 */
export async function groupRegistrations(entries, yieldIfDue) {
  const identifiedEntries = [];
  for (const entry of entries) {
    identifiedEntries.push({ ...entry, identity: getIdentity(entry) });
    await yieldIfDue();
  }
  const companies = [];
  for (const namesakes of groupBy(identifiedEntries, (entry) => entry.identity.key).values()) {
    companies.push(...separateNamesakes(namesakes.sort(compareEntries)).map(createCompany));
    await yieldIfDue();
  }
  return companies;
}
