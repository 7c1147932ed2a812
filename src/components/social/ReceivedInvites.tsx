import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceivedInviteStore } from '../../store/receivedInviteStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function ReceivedInvites(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tokens = useReceivedInviteStore((state) => state.tokens);
  if (tokens.length === 0) return null;
  return (
    <ListGroup>
      {tokens.map((token) => (
        <ListRow
          key={token}
          title={t('social:invite.received')}
          subtitle={t('social:invite.receivedHint')}
          icon={MailOpen}
          onPress={() => navigation.navigate('Invite', { token })}
        />
      ))}
    </ListGroup>
  );
}
