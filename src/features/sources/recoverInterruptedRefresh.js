export async function recoverInterruptedRefresh() {}
