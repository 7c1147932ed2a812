import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invite } from '../../api/types';
import { useSentInvites } from '../../hooks/queries/friendQueries';
import { useEnqueueWrite } from '../../hooks/queries/queuedWrites';
import { useInviteSharing } from '../../hooks/social/useInviteSharing';
import { formatMonthAndDay } from '../../i18n/formatSocial';
import { spacing } from '../../theme/tokens';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

function SentInviteRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const { shareLink } = useInviteSharing(invite);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = invite.acceptedCount;
  return (
    <>
      <ListRow
        title={count > 0 ? t('social:invite.used', { count }) : t('social:invite.unused')}
        subtitle={t('social:invite.expiry', { date: formatMonthAndDay(invite.expiresAt) })}
        icon={Link}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Share2}
              color="accent"
              isPlain
              accessibilityLabel={t('common:actions.share')}
              onPress={shareLink}
            />
            <IconButton
              icon={X}
              color="textSecondary"
              isPlain
              accessibilityLabel={t('social:revoke.action')}
              onPress={() => setIsConfirming(true)}
            />
          </View>
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('social:revoke.title')}
        message={t('social:revoke.message')}
        confirmLabel={t('social:revoke.action')}
        isDestructive
        onConfirm={() => enqueueWrite({ type: 'revokeInvite', inviteId: invite.id })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function SentInvites(): ReactNode {
  const { t } = useTranslation();
  const invites = useSentInvites().data ?? [];
  const groups = [
    { title: t('social:invite.pendingTitle'), items: invites.filter((invite) => invite.acceptedCount === 0) },
    { title: t('social:invite.activeTitle'), items: invites.filter((invite) => invite.acceptedCount > 0) },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <Section key={title} title={title}>
        <ListGroup>
          {items.map((invite) => (
            <SentInviteRow key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      </Section>
    ));
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginEnd: -spacing.sm } });
