import { tagsSchema } from './importSchemas';

const TAGS = { title: 'Contract', institution: 'Harbour Builders', docType: 'contract', versionLabel: 'v1' };
const parseTags = (tags) => tagsSchema.safeParse({ ...TAGS, ...tags });

test.each([
  ['2024-03-15', '2024-03-15'],
  ['15/3/2024', '2024-03-15'],
  ['２０２４年３月１５日', '2024-03-15'],
  ['15 March 2024', '2024-03-15'],
  ['Mar 2024', '2024-03'],
  ['2024', '2024'],
  [' ', ''],
])('reads the date "%s"', (issued, expectedDate) => {
  expect(parseTags({ issued }).data.issued).toBe(expectedDate);
});

test.each(['2023-02-29', '3/15/2024', '15/3/24', 'soon', '?'])('rejects the date "%s"', (issued) => {
  expect(parseTags({ issued }).error.issues[0].message).toBe('imports.invalidDate');
});

test.each(['屋宇署', ' buildings department '])('stores "%s" as the known institution', (institution) => {
  expect(parseTags({ institution }).data.institution).toBe('Buildings Department');
});

test('requires a version label', () => {
  expect(parseTags({ versionLabel: ' ' }).success).toBe(false);
});
