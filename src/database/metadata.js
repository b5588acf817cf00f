export async function getMetadata(executor, key) {
  const row = await executor.getFirst('SELECT value_json FROM metadata WHERE key = ?', [key]);
  return row?.value ?? null;
}

export function setMetadata(executor, key, value) {
  return executor.runStatement('INSERT OR REPLACE INTO metadata (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
