import { act, screen, waitFor } from '@testing-library/react-native';
import { listVersionPassages } from '../../src/database/passageQueries';
import { addBookmark } from '../../src/features/projects/bookmarkRepository';
import { createProject } from '../../src/features/projects/projectRepository';
import { createAbortError } from '../../src/utils/timeSlicing';
import { createFakeFileStore } from '../fakes/fakeFileStore';
import { createFakePdfTextExtractor } from '../fakes/fakePdfTextExtractor';
import { createPdf, importBytes } from '../helpers/importFixtures';
import { importThroughScreen, pickPdf } from '../helpers/importFlow';
import { openTab, pressControl, renderApp, restartApp, typeText } from '../helpers/renderApp';

async function renderWithBookmarkedImport() {
  const fileStore = createFakeFileStore();
  const services = { fileStore, pdfTextExtractor: createFakePdfTextExtractor(fileStore) };
  async function prepareDatabase(database) {
    const { versionId } = await importBytes({ ...services, database }, await createPdf());
    const { id: projectId } = await createProject(database, 'Kai Tak');
    const [passage] = await listVersionPassages(database, versionId);
    await addBookmark(database, { projectId, passage, label: 'Survey' });
  }
  const appServices = await renderApp({ services, prepareDatabase });
  await openTab('Documents');
  return appServices;
}

async function openDocumentDetails() {
  await pressControl('Library', 'tab');
  await pressControl(/Details.*Piling specification/);
}

async function fillInForm() {
  const services = await renderApp();
  await openTab('Documents');
  await pickPdf(services, await createPdf());
  await typeText('Institution', 'Harbour Builders');
  return services;
}

test('names the cause of a refused file, and deletes its temporary copy', async () => {
  const services = await renderApp();
  await openTab('Documents');
  await pickPdf(services, Buffer.from('PK word/document.xml'));
  expect(await screen.findByText(/^The file is not a PDF/)).toBeOnTheScreen();
  expect(services.filePicker.releaseFile).toHaveBeenCalledTimes(1);
});

test('says that a scan has no searchable text', async () => {
  await importThroughScreen(await renderApp(), await createPdf([[]]));
  expect(await screen.findByText(/^No searchable text: /)).toBeOnTheScreen();
});

test('shows page progress, and returns to the form as typed when cancelled', async () => {
  const services = await fillInForm();
  services.pdfTextExtractor.extractPages.mockImplementation((uri, { signal, onProgress }) => {
    onProgress(11, 40);
    return new Promise((resolve, reject) =>
      signal.addEventListener('abort', () => reject(createAbortError())),
    );
  });
  await pressControl('Import');
  await screen.findByText('Reading page 12 of 40');
  await pressControl('Cancel');
  expect(await screen.findByDisplayValue('Harbour Builders')).toBeOnTheScreen();
  expect(await services.fileStore.listFiles('documents')).toEqual([]);
});

test('names a full disk, and imports on the next try', async () => {
  const services = await fillInForm();
  jest.spyOn(services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Import');
  await screen.findByText(/out of storage/);
  await pressControl('Import');
  expect(await screen.findByText(/^Added to your library/)).toBeOnTheScreen();
});

test('asks before discarding typed details', async () => {
  await fillInForm();
  await pressControl('Back');
  await screen.findByText('Discard this import?');
  await pressControl('Discard');
  await waitFor(() => expect(screen.queryByDisplayValue('Harbour Builders')).toBeNull());
});

test('points out a duplicate, and still imports it as a new version', async () => {
  await pickPdf(await renderWithBookmarkedImport(), await createPdf(), { name: '合約 (Rev. A) #2.PDF' });
  await screen.findByText(/already imported this file as “Piling specification”/);
  await screen.findByDisplayValue('合約 (Rev. A) #2');
  await pressControl('New version', 'radio');
  await pressControl('Import');
  expect(await screen.findByText(/^Harbour Builders · v2/)).toBeOnTheScreen();
});

test('edits the tags of an import', async () => {
  await renderWithBookmarkedImport();
  await openDocumentDetails();
  await pressControl('Edit details');
  await typeText('Version label', 'Rev. B');
  await pressControl('Save');
  expect(await screen.findAllByText(/^Rev\. B · Imported/)).not.toHaveLength(0);
});

test('warns of the bookmarks, then deletes the document, its file and its favourite', async () => {
  const services = await renderWithBookmarkedImport();
  await openDocumentDetails();
  await pressControl('Add to favourites');
  await pressControl('Delete document');
  await screen.findByText(/1 bookmark will be deleted/);
  await pressControl('Delete');
  await screen.findByText('Document deleted');
  expect(await services.fileStore.listFiles('documents')).toEqual([]);
  await waitFor(async () => expect(await services.keyValueStore.getItem('favourites')).toBe('[]'));
});

test("opens an imported PDF after the app's directory has moved", async () => {
  const services = await renderWithBookmarkedImport();
  const [{ path }] = await services.fileStore.listFiles('documents');
  const fileStore = createFakeFileStore('file:///moved');
  await act(() => fileStore.writeFile(path, services.fileStore.readFile(`file:///app/${path}`)));
  await restartApp({ ...services, fileStore });
  await openTab('Documents');
  await openDocumentDetails();
  await pressControl('Read');
  await pressControl('PDF');
  expect(await screen.findByLabelText('PDF page 1')).toHaveProp('uri', `file:///moved/${path}`);
  expect(await fileStore.listFiles('documents')).toHaveLength(1);
});
