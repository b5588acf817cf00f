import fs from 'node:fs';
import path from 'node:path';
import { runExpoCli } from './lib/expoCli';
import { PROJECT_DIRECTORY } from './lib/paths';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

// Metro cannot bundle these, so the browser preview loads them as static files.
const VENDOR_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs-dist/legacy/web/pdf_viewer.mjs',
  'pdfjs-dist/legacy/web/pdf_viewer.css',
  'pdfjs-dist/cmaps',
  'pdfjs-dist/wasm',
];

for (const vendorFile of VENDOR_FILES) {
  const targetPath = path.join(DEV_DIRECTORY, 'public/vendor', path.basename(vendorFile));
  fs.cpSync(path.join(PROJECT_DIRECTORY, 'node_modules', vendorFile), targetPath, { recursive: true });
}

const port = process.env.PORT ?? '8081';
console.log(`Browser preview: http://localhost:${port}`);
runExpoCli(['start', DEV_DIRECTORY, '--dev-client', '--port', port, ...process.argv.slice(2)]);
