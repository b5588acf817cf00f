/** A browser has no on-device model. A Playwright spec may supply one as `window.injectedLocalModel`. */
export const localModel = {
  isAvailable: async () => window.injectedLocalModel?.isAvailable() ?? false,
  explain: (...explainArguments) => window.injectedLocalModel.explain(...explainArguments),
};
