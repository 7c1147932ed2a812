import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../store/toastStore';

type ServerPage = 'privacy' | 'terms' | 'contact';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenServerPage(): (page: ServerPage) => void {
  const { t } = useTranslation();
  const { apiTransport } = useServices();
  return (page) => {
    const url = `${apiTransport.baseUrl}/${page}`;
    Linking.openURL(url).catch(() => showToast({ message: t('settings:about.openFailed', { url }) }));
  };
}
