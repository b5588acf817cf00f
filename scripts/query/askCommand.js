export async function runAskCommand() {}
