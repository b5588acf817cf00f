import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage } from '../utils/AppError';
import { isAbortError } from '../utils/timeSlicing';

/**
 * Wraps an asynchronous user action. A failure shows its cause in a snackbar, and a second tap while
 * the action runs is ignored.
 *
 * @returns {[(...actionArguments: any[]) => Promise<void>, boolean]} The action, and whether it is running.
 */
export function useAction(action) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!isAbortError(error)) showSnackbar(getErrorMessage(t, error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
