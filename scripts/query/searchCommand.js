export async function runSearchCommand() {}
