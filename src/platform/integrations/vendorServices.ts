/** Android's services. On iOS, Metro resolves vendorServices.ios.ts; each imports libraries that the other lacks. */
import type { LanguageModel } from '../../services/languageModel';

export { googleDrive as platformCloud } from './googleDrive';
export { healthConnectStore as healthStore } from './healthConnectStore';

export const languageModel: LanguageModel = {
  isAvailable: () => false,
  generateText: () => Promise.reject(new Error('generateText is unavailable on Android')),
};
