import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../contexts/ServicesContext';
import { createI18n } from '../locales/createI18n';
import { resolveLanguage } from '../utils/localization';
import { startApp } from './startApp';
import { StartupScreen } from './StartupScreen';

/** Shows the progress or the failure of start-up, then `children` inside the app's providers. */
export function StartupGate({ services, children }) {
  const [i18n] = useState(() => createI18n(resolveLanguage(services.deviceInfo.getLanguageTag())));
  const [attemptCount, setAttemptCount] = useState(0);
  const [{ app, progress, error }, setStartup] = useState({});

  useEffect(() => {
    startApp(services, i18n, (installationProgress) => setStartup({ progress: installationProgress })).then(
      (startedApp) => setStartup({ app: startedApp }),
      (startupError) => setStartup({ error: startupError }),
    );
  }, [services, i18n, attemptCount]);

  function retryStartup() {
    setStartup({});
    setAttemptCount(attemptCount + 1);
  }

  return (
    <I18nextProvider i18n={i18n}>
      {app ? (
        <ServicesContext value={app.services}>
          <StoreProvider store={app.store}>
            <QueryClientProvider client={app.queryClient}>{children}</QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      ) : (
        <StartupScreen progress={progress} error={error} onRetry={retryStartup} />
      )}
    </I18nextProvider>
  );
}
