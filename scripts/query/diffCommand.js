export async function runDiffCommand() {}
