import path from 'node:path';
import { CONTENT_DIRECTORY, listFilePaths } from '../../lib/paths';
import { readContentYaml } from '../contentFiles';
import { parseGlossary } from './parseGlossary';

let entries;

/**
 * Returns the validated entries of content/glossary: the YAML fields, with `id` and `discipline`.
 * An omitted list is empty. Several build steps share the result, so it must not be modified.
 */
export function readGlossary() {
  entries ??= parseGlossary(
    listFilePaths(path.join(CONTENT_DIRECTORY, 'glossary')).flatMap((filePath) =>
      readContentYaml(filePath).map((record) => ({ ...record, discipline: path.basename(filePath, '.yaml') })),
    ),
  );
  return entries;
}
