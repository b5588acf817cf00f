export async function installDictionary() {}
