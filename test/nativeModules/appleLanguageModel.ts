/** Import this before @react-native-ai/apple, which requires all its native modules when it loads. */
import { NativeModules } from 'react-native';

export const nativeLanguageModel = { isAvailable: jest.fn(), generateText: jest.fn() };

Object.assign(NativeModules, {
  NativeAppleLLM: nativeLanguageModel,
  NativeAppleEmbeddings: {},
  NativeAppleSpeech: {},
  NativeAppleTranscription: {},
  NativeAppleUtils: {},
});
