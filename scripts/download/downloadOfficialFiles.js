import { parseArgs } from 'node:util';
import { DOWNLOAD_DIRECTORY } from '../lib/paths';
import { listDownloads } from './listDownloads';
import { runDownloads } from './runDownloads';

const OPTIONS = {
  strict: { type: 'boolean', default: false },
  'output-directory': { type: 'string', default: DOWNLOAD_DIRECTORY },
  mirror: { type: 'string' },
};

async function main() {
  const { strict, mirror, 'output-directory': outputDirectory } = parseArgs({ options: OPTIONS }).values;
  // A mirror serves https://host/path as <mirror>/host/path.
  const resolveUrl = (url) => (mirror ? `${mirror.replace(/\/$/, '')}/${url.split('://')[1]}` : url);
  const downloads = listDownloads(resolveUrl);
  const failedNames = await runDownloads(downloads, outputDirectory, console.log);

  console.log(
    `Downloaded ${downloads.length - failedNames.length} of ${downloads.length} to ${outputDirectory}.`,
  );
  if (failedNames.length === 0) return;
  console.error(`Failed: ${failedNames.join(', ')}. Files from earlier downloads are kept.`);
  if (strict) process.exitCode = 1;
}

main();
