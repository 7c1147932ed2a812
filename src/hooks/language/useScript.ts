import { LANGUAGE_DETAILS } from '../../i18n/languages';
import type { Script } from '../../theme/tokens';
import { useLanguage } from './useLanguage';

export function useScript(): Script {
  return LANGUAGE_DETAILS[useLanguage()].script;
}
