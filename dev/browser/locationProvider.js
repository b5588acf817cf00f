import { AppError } from '../../src/utils/AppError';

const POSITION_OPTIONS = { timeout: 15000, maximumAge: 10000 };

const getPermissionState = async () => (await navigator.permissions.query({ name: 'geolocation' })).state;

const readPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );

export const locationProvider = {
  isPermissionDenied: async () => (await getPermissionState()) === 'denied',

  // A browser prompts only when a position is requested.
  requestPermission: async () =>
    (await getPermissionState()) === 'granted' ||
    readPosition().then(
      () => true,
      (error) => error.code !== error.PERMISSION_DENIED,
    ),

  async getPosition() {
    try {
      const { coords } = await readPosition();
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (error) {
      throw new AppError('map.positionUnavailable', `Cannot read the position: ${error.message}`);
    }
  },
};
