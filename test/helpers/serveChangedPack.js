import fs from 'node:fs';
import { buildPack } from '../../scripts/content/buildPack';
import { PACK_PATHS } from '../../scripts/lib/paths';

/** Makes the browser preview install the development pack as changed by `sql`. Call it before the launch. */
export async function serveChangedPack(context, sql) {
  const changeContent = (transaction) => transaction.executeScript(sql);
  const { bytes } = await buildPack([changeContent], {}, fs.readFileSync(PACK_PATHS.development));
  await context.route(/content\.db/, (route) => route.fulfill({ body: Buffer.from(bytes) }));
}
