import { TurboModuleRegistry } from 'react-native';
import { createExplanationMessages, EXPLANATION_SCHEMA, MAX_REPLY_TOKEN_COUNT } from './localModelPrompt';

/**
 * @typedef {object} Explanation The model's own reply, which the caller must validate.
 * @property {{text: string, passageNumbers: number[]}[]} statements
 * @property {{condition: string, action: string, passageNumbers: number[]}[]} nextSteps
 */

// The package's own entry throws on import where the module is absent, as it is on Android.
const findNativeModule = () => TurboModuleRegistry.get('NativeAppleLLM');

/** The operating system's on-device language model: Apple Intelligence, on iOS 26 and later. */
export const localModel = {
  /** Not cached, because the user can turn the model on or off while the app runs. */
  async isAvailable() {
    return findNativeModule()?.isAvailable() ?? false;
  },

  /**
   * @param {{heading: ?string, text: string, highlights: object[]}[]} passages Numbered from 1. A long
   *   text is trimmed around its highlights.
   * @param {string} question
   * @param {string} language The interface language, in which the reply is written.
   * @returns {Promise<Explanation>}
   */
  async explain(passages, question, language) {
    const parts = await findNativeModule().generateText(
      createExplanationMessages(passages, question, language),
      {
        schema: EXPLANATION_SCHEMA,
        maxTokens: MAX_REPLY_TOKEN_COUNT,
      },
    );
    return JSON.parse(parts.find((part) => part.type === 'text').text);
  },
};
