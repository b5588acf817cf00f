import { detectLanguage } from './detectLanguage';

test.each([
  ['en', 'A scaffold (棚架) shall be checked by the foreman.'],
  ['zh-Hant', '承建商須檢查棚架 (scaffold)。'],
  ['zh-Hans', '承包商须检查脚手架。'],
  ['en', '2024-03'],
])('detects %s in "%s"', (expectedLanguage, text) => {
  expect(detectLanguage([text])).toBe(expectedLanguage);
});
