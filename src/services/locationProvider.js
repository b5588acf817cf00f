import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { AppError } from '../utils/AppError';

// expo-location has no timeout of its own, and indoors a fix may never come.
const POSITION_TIMEOUT_MS = 15000;

async function readPosition() {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timeout of ${POSITION_TIMEOUT_MS} ms`)), POSITION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export const locationProvider = {
  /** Never prompts. False both when permission is granted and when it has not been requested. */
  isPermissionDenied: async () => (await getForegroundPermissionsAsync()).status === 'denied',

  /** Prompts if the user has not yet answered, and resolves to whether permission is granted. */
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  /** Resolves to `{lat, lng}`. Rejects when location services are off or no fix arrives in time. */
  async getPosition() {
    try {
      const { coords } = await readPosition();
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (error) {
      throw new AppError('map.positionUnavailable', `Cannot read the position: ${error.message}`, {
        cause: error,
      });
    }
  },
};
