import path from 'node:path';
import { CONTENT_DIRECTORY, listFilePaths } from '../../lib/paths';
import { createLocalizedText, readContentYaml } from '../contentFiles';

// Every text in the catalogue is a pair: [English, Traditional Chinese].
const localizePair = ([en, zhHant]) => createLocalizedText(en, zhHant);

function createDefinition(source, group, series, units) {
  const unit = series.unit ?? group.unit;
  if (!units[unit]) throw new Error(`Unit "${unit}" of series "${series.id}" is not in units.yaml`);
  const [en, zhHant] = series.name;
  const fullName = group.namePrefix ? [`${group.namePrefix[0]}: ${en}`, `${group.namePrefix[1]}：${zhHant}`] : series.name;
  return {
    id: series.id,
    sourceId: source.id,
    category: group.category,
    groupName: localizePair(group.name),
    name: localizePair(fullName),
    shortName: localizePair(series.name),
    unit,
    unitName: localizePair(units[unit].name),
    unitKind: units[unit].kind,
    fractionDigitCount: group.fractionDigitCount,
    frequency: group.frequency,
    isCount: group.isCount ?? false,
    note: group.note ? localizePair(group.note) : null,
    url: group.url ?? source.url,
  };
}

/** Returns the sources of catalogue files, each with the `definitions` of its series. */
export function readCatalogue(filePaths = listFilePaths(path.join(CONTENT_DIRECTORY, 'series/sources'))) {
  const units = readContentYaml('series/units.yaml');
  return filePaths
    .flatMap((filePath) => readContentYaml(filePath).sources)
    .map(({ groups, ...source }) => ({
      ...source,
      name: localizePair(source.name),
      definitions: groups.flatMap((group) => group.series.map((series) => createDefinition(source, group, series, units))),
    }));
}
