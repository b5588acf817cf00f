import { createFakeFileStore } from '../../../test/fakes/fakeFileStore';
import { createFileName, shareExportFile } from './shareExportFile';

test.each([
  ['a/b', 'a b.pdf'],
  ['<b>A&B</b>', 'b A&B b.pdf'],
  ['../合約 #2 100%.', '合約 2 100.pdf'],
  ['???', 'Plumbline.pdf'],
])('names the file of %j %j', (baseName, expectedName) => {
  expect(createFileName(baseName, 'pdf')).toBe(expectedName);
});

test('keeps a file name within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𨋢'.repeat(80), 'docx'))).toBeLessThanOrEqual(255);
});

test('shares the new file and deletes the previous export', async () => {
  const services = { fileStore: createFakeFileStore(), shareSheet: { shareFile: jest.fn() } };
  await shareExportFile(services, { baseName: 'First', extension: 'xlsx', content: 'AA==' });
  await shareExportFile(services, { baseName: 'Second', extension: 'pdf', content: 'AA==' });
  const uri = 'file:///app/temporary/exports/Second.pdf';
  expect([...services.fileStore.files.keys()]).toEqual([uri]);
  expect(services.shareSheet.shareFile).toHaveBeenLastCalledWith({
    uri,
    fileName: 'Second.pdf',
    mimeType: 'application/pdf',
  });
});
