import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVisibility } from '../../hooks/queries/profileQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';

/** A change that the server confirms within this time would only make the text flicker. */
const PENDING_TEXT_DELAY_MS = 400;

const STATUS_ICONS = { on: Eye, off: EyeOff, pendingOn: Clock, pendingOff: Clock };

export function VisibilitySwitch(): ReactElement {
  const { t } = useTranslation();
  const { isVisible, isPending, setIsVisible } = useVisibility();
  const [isDelayed, setIsDelayed] = useState(isPending);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(isPending), PENDING_TEXT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  const confirmedStatus = isVisible ? 'on' : 'off';
  const pendingStatus = isVisible ? 'pendingOn' : 'pendingOff';
  const status = isPending && isDelayed ? pendingStatus : confirmedStatus;
  const statusText = t(`social:visibility.${status}`);
  useAnnouncement(status === pendingStatus ? statusText : undefined);
  return (
    <ListGroup>
      <SwitchRow
        title={t('social:visibility.title')}
        icon={STATUS_ICONS[status]}
        isOn={isVisible}
        onChange={setIsVisible}
      />
      <AppText variant="label" color="textSecondary" style={styles.status}>
        {statusText}
      </AppText>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -spacing.xs, marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
