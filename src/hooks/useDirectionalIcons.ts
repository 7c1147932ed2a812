import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

/** Returns the chevrons that point backward and forward in the current reading direction. */
export function useDirectionalIcons(): { BackIcon: LucideIcon; ForwardIcon: LucideIcon } {
  const { i18n } = useTranslation();
  return i18n.dir() === 'rtl'
    ? { BackIcon: ChevronRight, ForwardIcon: ChevronLeft }
    : { BackIcon: ChevronLeft, ForwardIcon: ChevronRight };
}
