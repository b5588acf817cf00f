import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { AppError } from '../../../utils/AppError';
import { isWithinBounds } from '../camera';

/** Asks for permission only in `locateUser`. Once that is denied, `isOffered` is false. */
export function useUserLocation(onLocated) {
  const { t } = useTranslation();
  const { locationProvider } = useServices();
  const showSnackbar = useShowSnackbar();
  const [isDenied, setIsDenied] = useState(false);
  const [position, setPosition] = useState(null);

  // The user can change the permission in the system's settings while the app is in the background.
  useEffect(() => {
    const readPermission = () => locationProvider.isPermissionDenied().then(setIsDenied);
    readPermission();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && readPermission(),
    );
    return () => subscription.remove();
  }, [locationProvider]);

  const [locateUser, isLocating] = useAction(async () => {
    if (!(await locationProvider.requestPermission())) {
      setIsDenied(true);
      showSnackbar(t('map.locationDenied'));
      return;
    }
    const coordinate = await locationProvider.getPosition();
    if (!isWithinBounds(coordinate)) {
      throw new AppError('map.positionOutsideMap', 'The position of the device is outside MAP_BOUNDS');
    }
    setPosition(coordinate);
    onLocated(coordinate);
  });

  return { position, isOffered: !isDenied, isLocating, locateUser };
}
