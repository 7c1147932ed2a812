export { appleLanguageModel as languageModel } from './appleLanguageModel';
export { healthKitStore as healthStore } from './healthKitStore';
export { iCloud as platformCloud } from './iCloud';
