import { AppleFoundationModels } from '@react-native-ai/apple';

import type { LanguageModel } from '../../services/languageModel';

/** Stops a runaway response. Text that reaches it is far longer than a note may be. */
const MAX_RESPONSE_TOKENS = 500;

export const appleLanguageModel: LanguageModel = {
  isAvailable: () => AppleFoundationModels.isAvailable(),

  async generateText({ instructions, prompt }) {
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { maxTokens: MAX_RESPONSE_TOKENS },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
