import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../store/toastStore';

type ServerPage = 'privacy' | 'terms' | 'contact';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenServerPage(): (page: ServerPage) => void {
  const { t } = useTranslation();
  return (page) => {
    const url = new URL(`/${page}`, process.env.EXPO_PUBLIC_API_URL).href;
    Linking.openURL(url).catch(() => showToast({ message: t('settings:about.openFailed', { url }) }));
  };
}
