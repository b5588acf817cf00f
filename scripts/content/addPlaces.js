export async function addPlaces() {}
