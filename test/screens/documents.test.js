import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createClause, createSection, storeDocument } from '../helpers/storeDocument';
import { openTab, pressControl, renderApp, restartApp, TABLET, typeText } from '../helpers/renderApp';

const IMPORT = { id: 'mine', title: { en: 'Site manual' }, origin: 'imported', docType: 'guidance' };
const IMPORTED_VERSION = {
  versionLabel: 'Rev A',
  filePath: 'imports/mine.pdf',
  fileSize: 2048,
  pageCount: 9,
};

async function storeOrdinance(database) {
  const document = { chapter: '900', officialUrl: 'https://example.org/cap900' };
  const sections = (text) => [
    ...createSection('1', 'Title', ['This is the title.']),
    ...createSection('2', 'Davits', [text, 'A davit on a scaffold is painted.']),
  ];
  await storeDocument(database, sections('A davit is tested monthly.'), { document });
  await storeDocument(database, sections('A davit is tested yearly.'), {
    version: { id: 'test-old', issued: '2020-01-01' },
  });
  await storeDocument(database, createSection('2', '吊艇架', ['吊艇架須每月測試。']), {
    version: { id: 'test-zh', language: 'zh-Hant' },
  });
}

async function openDocuments(options) {
  const services = await renderApp({ prepareDatabase: storeOrdinance, ...options });
  await openTab('Documents');
  return services;
}

async function openFirstHit(queryText, resultName) {
  await typeText('Search documents', queryText);
  await pressControl(resultName);
  await screen.findByRole('button', { name: 'More options' });
}

test('opens a hit with its clause selected, to cite and to bookmark', async () => {
  const { clipboard } = await openDocuments({ size: TABLET });
  await openFirstHit('davit monthly', /Section 2\(1\)/);

  await pressControl('Copy citation');
  await pressControl('Bookmark to project');
  await typeText('Project name', 'Pier');
  await pressControl('Create');

  expect(clipboard.copyText).toHaveBeenCalledWith(
    'Test Ordinance · Cap. 900 · Section 2(1) · Test Office · Version of 1 Jan 2024',
  );
  expect(await screen.findByLabelText('Bookmarked')).toBeOnTheScreen();
});

test('goes to a submitted citation, and on to the same provision in Chinese', async () => {
  await openDocuments();
  await typeText('Search documents', 'Cap 900 s2');
  await act(async () => fireEvent(screen.getByLabelText('Search documents'), 'submitEditing'));

  await pressControl('Read in Traditional Chinese');

  expect(await screen.findByRole('heading', { name: '2. 吊艇架' })).toBeOnTheScreen();
});

test('marks an older version, and leads back to the newest', async () => {
  await openDocuments();
  await openFirstHit('davit monthly', /Section 2\(1\)/);

  await pressControl(/Switch version/);
  await pressControl(/1 Jan 2020/, 'radio');
  expect(await screen.findByText('This is an older version.')).toBeOnTheScreen();
  await pressControl('Open newest');

  expect(
    await screen.findByRole('button', { name: 'Switch version: Version of 1 Jan 2024' }),
  ).toBeOnTheScreen();
});

test('steps through the matches of Find, and lists the terms of the selected clause', async () => {
  await openDocuments();
  await openFirstHit('davit monthly', /Section 2\(1\)/);

  await pressControl('Find');
  await typeText('Find in text', 'davit');
  await screen.findByText('Passage 2 of 3');
  await pressControl('Next match');
  await screen.findByText('Passage 3 of 3');
  await pressControl('Terms');

  expect(await screen.findByRole('button', { name: /棚架/ })).toBeOnTheScreen();
});

test('offers to clear the filters that hide every result', async () => {
  await openDocuments();
  await pressControl('Origin');
  await pressControl('Imported', 'radio');
  await typeText('Search documents', 'davit');

  await pressControl('Clear filters');

  expect(await screen.findByText('1 passage')).toBeOnTheScreen();
});

test('shows the PDF at the page of the hit, and resumes there after a restart', async () => {
  const clauses = [createClause('Preface.'), createClause('Read each piezometer daily.', { page: 7 })];
  const services = await openDocuments({
    prepareDatabase: (database) =>
      storeDocument(database, clauses, { document: IMPORT, version: IMPORTED_VERSION }),
  });
  await openFirstHit('piezometer', /Site manual/);

  await pressControl('PDF');
  await screen.findByLabelText('PDF page 7');
  await waitFor(async () => expect(await services.keyValueStore.getItem('history')).toContain('"mine-v1":1'));
  await restartApp(services);
  await openTab('Documents');
  await pressControl(/Site manual/);
  await pressControl('PDF');

  expect(await screen.findByLabelText('PDF page 7')).toBeOnTheScreen();
});

test('shows a file without text as its PDF, and says when that fails', async () => {
  await openDocuments({
    prepareDatabase: (database) =>
      storeDocument(database, [], { document: IMPORT, version: IMPORTED_VERSION }),
  });
  await openTab('Library');
  await pressControl(/^Site manual/);
  const pdfView = await screen.findByLabelText('PDF page 1');
  expect(screen.getByText('No searchable text')).toBeOnTheScreen();

  await act(async () => fireEvent(pdfView, 'error', new Error('Password required')));

  expect(await screen.findByText('This PDF could not be shown')).toBeOnTheScreen();
});

test('leaves the library without imports once the only one is deleted', async () => {
  await openDocuments({
    size: TABLET,
    prepareDatabase: (database) =>
      storeDocument(database, [createClause('Preface.')], { document: IMPORT, version: IMPORTED_VERSION }),
  });
  await pressControl(/Your PDFs/);
  await pressControl('Details of Site manual');

  await pressControl('Delete document');
  await pressControl('Delete');

  expect(await screen.findByText('Import your first PDF')).toBeOnTheScreen();
});

test('asks for a connection to open a link-only document offline', async () => {
  const { linkOpener } = await openDocuments({
    services: { networkMonitor: { isOnline: async () => false } },
  });
  await typeText('Search documents', 'APP-156');
  await pressControl(/PNAP APP-156/);

  await pressControl('Open official source', 'link');

  expect(await screen.findByText('Connection needed to open official source')).toBeOnTheScreen();
  expect(linkOpener.openUrl).not.toHaveBeenCalled();
});

test('opens the meeting page of a paper found by meeting', async () => {
  const { linkOpener } = await openDocuments();
  await openTab('Indexes');
  await pressControl('Year');
  await pressControl('2021', 'radio');
  await pressControl('Meeting');
  await pressControl('21 Apr 2021', 'radio');

  await pressControl(/Kau Sai Village Pier/, 'link');

  expect(linkOpener.openUrl).toHaveBeenCalledWith(expect.stringContaining('pwsc20210421'));
});
