const KAI_TAK = { lat: 22.33, lng: 114.2 };

/** Remembers the user's answer, `grantsPermission`, as a device does. */
export function createFakeLocationProvider({ grantsPermission = true, position = KAI_TAK } = {}) {
  let isDenied = false;
  return {
    isPermissionDenied: async () => isDenied,
    requestPermission: jest.fn(async () => {
      isDenied = !grantsPermission;
      return grantsPermission;
    }),
    getPosition: jest.fn(async () => position),
  };
}
