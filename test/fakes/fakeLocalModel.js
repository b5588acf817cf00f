/**
 * A LocalModel that replies with `explanation`, fails with `errorMessage`, or with neither never replies.
 * It refers to nothing outside itself, so that a Playwright spec can evaluate its source in the page.
 */
export function createFakeLocalModel({ isAvailable = false, explanation, errorMessage } = {}) {
  const requests = [];
  return {
    requests,
    isAvailable: () => Promise.resolve(isAvailable),
    explain(passages, question, language) {
      requests.push({ passages, question, language });
      if (errorMessage) return Promise.reject(new Error(errorMessage));
      return explanation ? Promise.resolve(explanation) : new Promise(() => {});
    },
  };
}
