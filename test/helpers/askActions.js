import { act, fireEvent, screen } from '@testing-library/react-native';
import { storeImportedText } from './importedText';
import { openTab, renderApp, typeText } from './renderApp';

const QUESTION_LABEL = 'Ask in English or Chinese';

const PIER_RULES = [
  [
    '1',
    'Gates',
    'The gate of the pier is locked whenever the watchman leaves it, and the key is kept in the office.',
  ],
  [
    '2',
    'Lifebuoys',
    'A lifebuoy with a floating line hangs at least every 30 metres along each open side of the pier.',
  ],
];

/** Opens the Ask tab of an app that has also imported "Pier rules". The options are renderApp's. */
export async function openAskTab({ prepareDatabase, ...options } = {}) {
  const services = await renderApp({
    ...options,
    async prepareDatabase(database) {
      await storeImportedText(database, {
        documentId: 'Pier rules',
        versionId: 'Rev. A',
        clauses: PIER_RULES,
      });
      await prepareDatabase?.(database);
    },
  });
  await openTab('Documents');
  await openTab('Ask');
  return services;
}

export async function askQuestion(question) {
  await typeText(QUESTION_LABEL, question);
  await act(async () => fireEvent(screen.getByLabelText(QUESTION_LABEL), 'submitEditing'));
}
