export async function removeOrphanedFiles() {}
