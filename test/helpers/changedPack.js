import fs from 'node:fs';
import { buildPack } from '../../scripts/content/buildPack';
import { createContentPack } from '../../scripts/lib/packDatabase';
import { PACK_PATHS } from '../../scripts/lib/paths';

/** Returns the ContentPack of a later release: the test pack after `changeContent(transaction)`. */
export async function createChangedPack(hash, changeContent) {
  const { bytes } = await buildPack([changeContent], {}, fs.readFileSync(PACK_PATHS.test));
  return createContentPack(hash, () => bytes);
}
