export async function runDictionaryCommand() {}
