import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { runExpoCli } from '../lib/expoCli';
import { listFilePaths, PROJECT_DIRECTORY } from '../lib/paths';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PREBUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/prebuild');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET'];

// The second is the development launcher's, which its build phase removes from release builds.
const EXPECTED_IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription', 'NSLocalNetworkUsageDescription'];

const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();
const readPrebuildFile = (relativePath) =>
  fs.readFileSync(path.join(PREBUILD_DIRECTORY, relativePath), 'utf8');

function checkBundles() {
  // Hermes has no bytecode compiler for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpoCli(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeOptions]);
  const sourceMapPaths = listFilePaths(EXPORT_DIRECTORY).filter((filePath) => filePath.endsWith('.map'));
  assert.equal(sourceMapPaths.length, 2, 'Expected one source map each for iOS and Android');
  for (const sourceMapPath of sourceMapPaths) {
    const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
    const projectPaths = sources.map((source) => source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''));
    assert.ok(projectPaths.includes('src/App.js'), `${sourceMapPath} does not list src/App.js`);
    const developmentPaths = projectPaths.filter((projectPath) => /^(dev|test|scripts)\//.test(projectPath));
    assert.deepEqual(developmentPaths, [], `${sourceMapPath} lists development files`);
  }
}

function checkNativeProjects() {
  fs.rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
  }
  runExpoCli(['prebuild', '--no-install'], { cwd: PREBUILD_DIRECTORY });

  const manifest = readPrebuildFile('android/app/src/main/AndroidManifest.xml');
  const androidPermissions = listMatches(
    manifest,
    /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules=/);

  const iosPermissions = listMatches(
    readPrebuildFile('ios/Plumbline/Info.plist'),
    /<key>(\w+UsageDescription)</g,
  );
  assert.deepEqual(iosPermissions, [...EXPECTED_IOS_PERMISSIONS].sort());
  for (const language of ['en', 'zh-Hant', 'zh-Hans']) {
    assert.match(
      readPrebuildFile(`ios/Plumbline/Supporting/${language}.lproj/InfoPlist.strings`),
      /NSLocationWhenInUseUsageDescription/,
    );
  }
  fs.rmSync(PREBUILD_DIRECTORY, { recursive: true });
}

checkNativeProjects();
checkBundles();
console.log('The native projects and the iOS and Android bundles are as expected.');
