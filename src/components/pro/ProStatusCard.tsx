import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProStatus } from '../../domain/pro/proStatus';
import { formatDate } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useAccountStore } from '../../store/accountStore';
import { useProStatusStore } from '../../store/entitlementStore';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { TintedCard } from '../artwork/TintedCard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Tag } from '../common/Tag';

function formatStatusMessage({ isPro, entitlement, inviteEndMs }: ProStatus, t: TFunction): string {
  if (!isPro) return t('pro:status.freeMessage');
  const endMs = entitlement ? entitlement.expiresAtMs : inviteEndMs;
  if (endMs === null) return t('pro:status.neverEnds');
  const date = formatDate(endMs, { day: 'numeric', month: 'long', year: 'numeric' });
  return t(entitlement?.willRenew ? 'pro:status.renewsOn' : 'pro:status.endsOn', { date });
}

export function ProStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const navigation = useNavigation();
  const isSignedIn = useAccountStore((account) => account.userId !== null);
  const status = useProStatusStore();
  const { isPro, entitlement, inviteDayCount } = status;
  const source = entitlement?.planId ?? (isPro ? 'invite' : 'free');

  function openSubscriptionSettings(): void {
    billing.openSubscriptionSettings().catch(() => showToast({ message: t('pro:status.manageFailed') }));
  }

  return (
    <TintedCard color="proAccent" testID="pro-status">
      <View style={styles.row}>
        <IconTile icon={Crown} color="proAccent" size={48} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" weight="bold">
              {t('pro:name')}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {t(`pro:status.${source}`)}
            </AppText>
          </View>
          {isPro && <Tag label={t('pro:status.active')} color="proAccent" />}
        </View>
      </View>
      <AppText variant="label" weight="medium">
        {formatStatusMessage(status, t)}
      </AppText>
      {inviteDayCount > 0 && (
        <View style={styles.row}>
          <Gift size={18} color={colors.proAccent} />
          <AppText variant="label" weight="medium" color="proAccent" style={styles.text}>
            {t(entitlement ? 'pro:status.inviteDaysAfterPlan' : 'pro:status.inviteDays', {
              count: inviteDayCount,
            })}
          </AppText>
        </View>
      )}
      {isPro && !isSignedIn && (
        <Button
          variant="secondary"
          isCompact
          icon={CloudUpload}
          label={t('pro:status.signInForBackup')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {!entitlement && (
        <Button
          variant="pro"
          isCompact
          label={t('pro:status.seePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {entitlement && entitlement.planId !== 'lifetime' && (
        <Button
          variant="secondary"
          isCompact
          label={t('pro:status.manage')}
          onPress={openSubscriptionSettings}
        />
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titles: { maxWidth: '100%' },
  text: { flex: 1 },
});
