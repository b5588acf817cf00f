import { useServices } from '../contexts/ServicesContext';
import { AppError } from '../utils/AppError';
import { useAction } from './useAction';

/** Returns a function that opens an http or https URL in the system browser, or says why it cannot. */
export function useOfficialLink() {
  const { linkOpener, networkMonitor } = useServices();
  const [openOfficialLink] = useAction(async (url) => {
    if (!/^https?:\/\//i.test(url)) {
      throw new AppError('common.invalidLink', `Invalid url "${url}": expected http or https`);
    }
    if (!(await networkMonitor.isOnline())) {
      throw new AppError('common.connectionNeeded', `Cannot open url "${url}": the device is offline`);
    }
    await linkOpener.openUrl(url);
  });
  return openOfficialLink;
}
