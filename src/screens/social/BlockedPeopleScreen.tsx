import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '../../api/types';
import { SignedIn } from '../../components/account/SignedIn';
import { SignInRequired } from '../../components/account/SignInRequired';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Avatar } from '../../components/social/Avatar';
import { OfflineNotice } from '../../components/social/OfflineNotice';
import { QueryContent } from '../../components/social/QueryContent';
import { useBlockedPeople } from '../../hooks/queries/friendQueries';
import { useEnqueueWrite } from '../../hooks/queries/queuedWrites';
import { isolateName } from '../../i18n/isolateName';

function BlockedPersonRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const name = isolateName(person.displayName);
  return (
    <ListRow
      title={name}
      leading={<Avatar person={person} />}
      trailing={
        <Button
          label={t('social:blocked.unblock')}
          accessibilityLabel={t('social:blocked.unblockPerson', { name })}
          variant="secondary"
          isCompact
          onPress={() => enqueueWrite({ type: 'unblock', person }, t('social:blocked.done', { name }))}
        />
      }
    />
  );
}

function BlockedPeople(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedPeople();

  function renderPeople(people: Person[]): ReactElement {
    if (people.length === 0)
      return (
        <StatusMessage
          icon={ShieldCheck}
          title={t('social:blocked.emptyTitle')}
          message={t('social:blocked.emptyMessage')}
        />
      );
    return (
      <>
        <ListGroup>
          {people.map((person) => (
            <BlockedPersonRow key={person.id} person={person} />
          ))}
        </ListGroup>
        <AppText variant="label" color="textSecondary">
          {t('social:blocked.hint')}
        </AppText>
      </>
    );
  }

  return (
    <Screen title={t('social:blocked.title')} navigationButton="back">
      <OfflineNotice />
      <QueryContent query={query}>{renderPeople}</QueryContent>
    </Screen>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  return (
    <SignedIn fallback={<SignInRequired />}>
      <BlockedPeople />
    </SignedIn>
  );
}
