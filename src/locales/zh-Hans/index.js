import common from './common.json';
import dictionary from './dictionary.json';
import favourites from './favourites.json';
import statistics from './statistics.json';
import sources from './sources.json';
import documents from './documents.json';
import imports from './imports.json';
import indexes from './indexes.json';
import ask from './ask.json';
import projects from './projects.json';
import comparisons from './comparisons.json';
import exportTexts from './exports.json';
import map from './map.json';
import directory from './directory.json';
import settings from './settings.json';
import backup from './backup.json';

export default {
  common,
  dictionary,
  favourites,
  statistics,
  sources,
  documents,
  imports,
  indexes,
  ask,
  projects,
  comparisons,
  exports: exportTexts,
  map,
  directory,
  settings,
  backup,
};
