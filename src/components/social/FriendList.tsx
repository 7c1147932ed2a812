import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriends } from '../../hooks/queries/friendQueries';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { StatusMessage } from '../common/StatusMessage';
import { FriendRow } from './FriendRow';
import { QueryContent } from './QueryContent';

export function FriendList(): ReactElement {
  const { t } = useTranslation();
  const query = useFriends();
  return (
    <QueryContent query={query}>
      {(friends) =>
        friends.length === 0 ? (
          <StatusMessage
            icon={UsersRound}
            title={t('social:friends.emptyTitle')}
            message={t('social:friends.emptyMessage')}
          />
        ) : (
          <Section title={t('social:friends.title')}>
            <ListGroup>
              {friends.map((friend) => (
                <FriendRow key={friend.id} friend={friend} maxRepCount={friends[0].weekTotals?.reps || 1} />
              ))}
            </ListGroup>
          </Section>
        )
      }
    </QueryContent>
  );
}
