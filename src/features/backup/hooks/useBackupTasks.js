import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { selectPreferences } from '../../../store/createStore';
import { isAbortError } from '../../../utils/timeSlicing';
import { createBackup } from '../createBackup';
import { validateBackup } from '../readBackup';
import { restoreBackup } from '../restoreBackup';

/**
 * `task` is the running `{name, progress, cancelTask}`, `confirmation` the `{manifest, answerWith}` of a
 * backup that waits for the user's consent, and `errors` has the last failure as `backup` or `restore`.
 */
export function useBackupTasks() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { filePicker, fileStore, shareSheet } = services;
  const store = useStore();
  const { resetOtherTabs } = usePaneNavigation();
  const showSnackbar = useShowSnackbar();
  const [task, setTask] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [errors, setErrors] = useState({});

  async function runTask(name, startWork) {
    const controller = new AbortController();
    const onProgress = (progress) => setTask({ name, progress, cancelTask: () => controller.abort() });
    onProgress(0);
    try {
      return await startWork({ signal: controller.signal, onProgress });
    } finally {
      setTask(null);
    }
  }

  async function requestConsent(manifest) {
    const hasConsent = await new Promise((answerWith) => setConfirmation({ manifest, answerWith }));
    setConfirmation(null);
    return hasConsent;
  }

  async function shareBackup() {
    const preferences = selectPreferences(store.getState());
    await shareSheet.shareFile(
      await runTask('creating', (options) => createBackup(services, preferences, options)),
    );
    showSnackbar(t('backup.created'));
  }

  async function restorePickedFile() {
    const file = await filePicker.pickFile('*/*');
    if (!file) return;
    try {
      const manifest = await runTask('checking', (options) => validateBackup(fileStore, file.uri, options));
      if (!(await requestConsent(manifest))) return;
      await runTask('restoring', (options) => restoreBackup(services, store, file.uri, options));
      resetOtherTabs();
      // `t` is bound to the language from before the restore, which the backup may have changed.
      showSnackbar(i18n.t('backup.restored'));
    } finally {
      await filePicker.releaseFile(file.uri);
    }
  }

  function runReportingErrors(actionName, action) {
    setErrors({});
    action().catch((error) => setErrors(isAbortError(error) ? {} : { [actionName]: error }));
  }

  return {
    task,
    confirmation,
    errors,
    startBackup: () => runReportingErrors('backup', shareBackup),
    startRestore: () => runReportingErrors('restore', restorePickedFile),
  };
}
