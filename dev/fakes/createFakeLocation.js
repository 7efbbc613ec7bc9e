const PORTLAND_COORDINATES = { lat: 45.52, lng: -122.68 };

export function createFakeLocation() {
  let coordinates = PORTLAND_COORDINATES;
  return {
    getCoordinates: async () => coordinates,
    denyPermission() {
      coordinates = null;
    },
  };
}
