import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckoutRequest } from '../../hooks/pro/useCheckout';
import { Notice } from '../common/Notice';

const NOTICE_STYLES = {
  pending: { icon: Hourglass, color: 'proAccent' },
  denied: { icon: CircleAlert, color: 'error' },
  notFound: { icon: SearchX, color: 'textSecondary' },
  unreachable: { icon: WifiOff, color: 'warning' },
} as const;

/** Explains a purchase or restore that did not unlock Pro. */
export function CheckoutNotice({ status }: Pick<CheckoutRequest, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'running' || status === 'granted' || status === 'cancelled') return null;
  return <Notice {...NOTICE_STYLES[status]} isAnnounced message={t(`pro:checkout.${status}`)} />;
}
