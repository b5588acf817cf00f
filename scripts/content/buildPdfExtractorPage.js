import fs from 'node:fs';
import path from 'node:path';
import { PDFJS_DIRECTORY } from '../lib/nodePdfTextExtractor';
import { listFilePaths, PROJECT_DIRECTORY, writeFile } from '../lib/paths';

const PAGE_PATH = path.join(PROJECT_DIRECTORY, 'generated/pdfExtractor.html');

// With the worker's module loaded first, pdf.js runs it in the page instead of starting a Worker.
const LIBRARY_PATHS = ['pdf.worker.min.mjs', 'pdf.min.mjs'].map((name) => path.join(PDFJS_DIRECTORY, 'legacy/build', name));
const SCRIPT_PATHS = ['readPdfPages.js', 'extractorPageScript.js'].map((name) => path.join(PROJECT_DIRECTORY, 'src/services/pdfExtraction', name));

// The page reads one local file and has no access to the network.
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; connect-src file: blob:";

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

function isPageCurrent() {
  if (!fs.existsSync(PAGE_PATH)) return false;
  const inputPaths = [__filename, path.join(PROJECT_DIRECTORY, 'package-lock.json'), ...SCRIPT_PATHS];
  return inputPaths.every((inputPath) => fs.statSync(inputPath).mtimeMs < fs.statSync(PAGE_PATH).mtimeMs);
}

function readCMaps() {
  const cMapPaths = listFilePaths(path.join(PDFJS_DIRECTORY, 'cmaps')).filter((filePath) => filePath.endsWith('.bcmap'));
  return Object.fromEntries(cMapPaths.map((filePath) => [path.parse(filePath).name, fs.readFileSync(filePath, 'base64')]));
}

/** Writes the page that the hidden WebView loads: pdf.js, its CMaps and our script in one file. */
export function buildPdfExtractorPage() {
  if (isPageCurrent()) return;
  const pageScript = [`const CMAPS = ${JSON.stringify(readCMaps())};`, ...SCRIPT_PATHS.map(readText)].join('\n');
  const elements = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    ...[...LIBRARY_PATHS.map(readText), pageScript].map((script) => `<script type="module">${script}</script>`),
  ];
  writeFile(PAGE_PATH, elements.join('\n'));
}
