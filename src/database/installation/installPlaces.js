export async function installPlaces() {}
