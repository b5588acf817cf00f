import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { colors, radii } from '../constants/theme';
import { HideSnackbarContext, SnackbarContext } from '../contexts/SnackbarContext';
import { useLayout } from '../hooks/useLayout';
import { getErrorMessage } from '../utils/AppError';

const DURATION_MS = 5000;

/** Hosts dialogs, and above them the snackbar, so that a failed save shows over its dialog. */
export function SnackbarHost({ children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(
    (message, action) => setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    [],
  );
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const storageError = useSelector((state) => state.storageError);
  const reportStorageError = useEffectEvent((error) => showSnackbar(getErrorMessage(t, error)));
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- reports an event of the store
    if (storageError) reportStorageError(storageError);
  }, [storageError]);

  return (
    <SnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>
        <Portal.Host>{children}</Portal.Host>
      </HideSnackbarContext>
      {snackbar && (
        <Snackbar
          key={snackbar.id}
          visible
          duration={DURATION_MS}
          action={snackbar.action}
          onDismiss={hideSnackbar}
          wrapperStyle={[styles.wrapper, isWide ? styles.aboveFooter : styles.aboveTabBar]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  // Clear of a screen's footer too, which can hold its main button.
  aboveTabBar: { bottom: 120 },
  aboveFooter: { bottom: 60 },
  snackbar: { width: '92%', maxWidth: 440, borderRadius: radii.dialog, backgroundColor: colors.primary },
});
