import { screen } from '@testing-library/react-native';
import { createPickedFile } from './importFixtures';
import { openTab, pressControl, typeText } from './renderApp';

/** Presses a control that opens the system picker, in which the user chooses `bytes`. */
export async function pickPdf(services, bytes, { name, buttonName = 'Import PDF' } = {}) {
  services.filePicker.pickFile.mockResolvedValueOnce(createPickedFile(services.fileStore, bytes, name));
  await pressControl(buttonName);
}

/** Imports "Piling specification", tagged "v1", from the Documents tab. */
export async function importThroughScreen(services, bytes) {
  await openTab('Documents');
  await pickPdf(services, bytes);
  await typeText('Institution', 'Harbour Builders');
  await typeText('Version label', 'v1');
  await pressControl('Import');
  await screen.findByText(/^Added to your library/);
}
