import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { ExplanationPanel } from '../../src/features/ask/components/ExplanationPanel';
import { EXPLANATION_TIMEOUT_MS } from '../../src/features/ask/explanation';
import { createProject } from '../../src/features/projects/projectRepository';
import { createI18n } from '../../src/locales/createI18n';
import { createFakeLocalModel } from '../fakes/fakeLocalModel';
import { askQuestion, openAskTab } from '../helpers/askActions';
import { pressControl } from '../helpers/renderApp';

const QUESTION = 'How far apart are the lifebuoys?';
const PASSAGE_TEXT = /A lifebuoy with a floating line hangs/;
const EXPLANATION = {
  statements: [
    { text: 'They are at most 30 metres apart.', passageNumbers: [1] },
    { text: 'They must be orange.', passageNumbers: [99] },
  ],
  nextSteps: [{ condition: 'a gap is wider', action: 'hang another one', passageNumbers: [1] }],
};

async function openAskTabWithModel(modelOptions, appOptions) {
  const localModel = createFakeLocalModel({ isAvailable: true, ...modelOptions });
  await openAskTab({ ...appOptions, services: { localModel } });
  return localModel;
}

const prepareProject = (database) => createProject(database, 'Kai Tak 2B');

afterEach(() => jest.useRealTimers());

test('shows only the cited statements and steps, and a citation opens its passage', async () => {
  await openAskTabWithModel({ explanation: EXPLANATION });

  await askQuestion(QUESTION);

  expect(await screen.findByText('They are at most 30 metres apart.')).toBeOnTheScreen();
  expect(screen.getByText('If a gap is wider')).toBeOnTheScreen();
  expect(screen.queryByText('They must be orange.')).toBeNull();
  await pressControl('Open passage 1', 'link');
  expect(await screen.findByRole('button', { name: 'Find' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Pier rules' })).toBeOnTheScreen();
});

test('shows the passages while generating, and ignores a reply that arrives after Cancel', async () => {
  let resolveReply;
  await openAskTabWithModel({ explanation: new Promise((resolve) => (resolveReply = resolve)) });
  await askQuestion(QUESTION);
  expect(await screen.findByText(PASSAGE_TEXT)).toBeOnTheScreen();

  await pressControl('Cancel');
  await act(async () => resolveReply(EXPLANATION));

  expect(screen.getByText('Explanation cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('In plain words')).toBeNull();
});

test('keeps the passages when generation fails, and asks the model again on request', async () => {
  const localModel = await openAskTabWithModel({ errorMessage: 'Guardrail violation' });
  await askQuestion(QUESTION);
  expect(await screen.findByText(/No explanation could be written/)).toBeOnTheScreen();

  await pressControl('Try again');

  expect(localModel.requests).toHaveLength(2);
  expect(screen.getByText(PASSAGE_TEXT)).toBeOnTheScreen();
});

test('bookmarks a passage without generating the explanation again', async () => {
  const localModel = await openAskTabWithModel(
    { explanation: EXPLANATION },
    { prepareDatabase: prepareProject },
  );
  await askQuestion(QUESTION);

  await pressControl('Bookmark Clause 2 · Lifebuoys');
  await pressControl(/Kai Tak 2B/);

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(localModel.requests).toHaveLength(1);
});

test('offers the nearest passages and the search, and no explanation, when the evidence is weak', async () => {
  const localModel = await openAskTabWithModel({ explanation: EXPLANATION });

  await askQuestion('violin lessons for toddlers and grandparents on the pier');

  expect(await screen.findByText('Nearest passages')).toBeOnTheScreen();
  expect(localModel.requests).toEqual([]);
  await pressControl('Search by keyword');
  expect(await screen.findByDisplayValue('violin lessons')).toBeOnTheScreen();
});

test('leads from a project without documents back to all documents', async () => {
  await openAskTab({ prepareDatabase: prepareProject });
  await askQuestion(QUESTION);

  await pressControl('All documents');
  await pressControl(/Kai Tak 2B/, 'radio');
  expect(await screen.findByText('No documents to ask')).toBeOnTheScreen();
  await pressControl('Ask all documents');

  expect(await screen.findByText(PASSAGE_TEXT)).toBeOnTheScreen();
});

test('lists a question as recent until the list is cleared', async () => {
  await openAskTab();
  await askQuestion(QUESTION);
  await pressControl('Clear text');
  expect(await screen.findByRole('button', { name: QUESTION })).toBeOnTheScreen();

  await pressControl('Clear recent questions');

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('states the length limit for a question over it, without a retry button', async () => {
  await openAskTab();

  await askQuestion('a'.repeat(501));

  expect(await screen.findByText('Shorten this to 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('reports a timeout when the model does not reply', async () => {
  jest.useFakeTimers();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ServicesContext.Provider value={{ localModel: createFakeLocalModel({ isAvailable: true }) }}>
        <ExplanationPanel passages={[]} question={QUESTION} />
      </ServicesContext.Provider>
    </I18nextProvider>,
  );

  await act(() => jest.advanceTimersByTimeAsync(EXPLANATION_TIMEOUT_MS));

  expect(screen.getByText('The explanation took too long; showing original text')).toBeOnTheScreen();
});
