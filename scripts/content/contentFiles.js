import fs from 'node:fs';
import path from 'node:path';
import { Converter } from 'opencc-js';
import Papa from 'papaparse';
import { parse as parseYaml } from 'yaml';
import { CONTENT_DIRECTORY } from '../lib/paths';

let convertToSimplified;

export function readContentYaml(relativePath) {
  return parseYaml(fs.readFileSync(path.resolve(CONTENT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns one object per row, keyed by the header. */
export function readContentCsv(relativePath) {
  const text = fs.readFileSync(path.resolve(CONTENT_DIRECTORY, relativePath), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export function toSimplified(traditionalText) {
  convertToSimplified ??= Converter({ from: 'hk', to: 'cn' });
  return convertToSimplified(traditionalText);
}

/** Returns a LocalizedText whose Simplified form is generated. Either argument may be empty. */
export function createLocalizedText(en, zhHant) {
  return { ...(en && { en }), ...(zhHant && { zhHant, zhHans: toSimplified(zhHant) }) };
}
