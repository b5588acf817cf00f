/** Receives `{name, ...}` events once the user opts in. No collector is configured, so nothing is sent. */
export const usageTracker = {
  track() {},
};
