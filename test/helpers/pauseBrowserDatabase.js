/** Awaits `task()` while the preview's database worker receives no message, which holds a progress state. */
export async function runWithPausedDatabase(page, task) {
  await page.evaluate(() => {
    const { prototype } = window.Worker;
    const { postMessage } = prototype;
    const pendingCalls = [];
    prototype.postMessage = function queueMessage(...messageArguments) {
      pendingCalls.push(() => postMessage.apply(this, messageArguments));
    };
    window.resumeDatabase = () => {
      prototype.postMessage = postMessage;
      pendingCalls.forEach((sendMessage) => sendMessage());
    };
  });
  await task();
  await page.evaluate(() => window.resumeDatabase());
}
