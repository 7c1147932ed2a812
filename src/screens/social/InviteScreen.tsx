import Link2Off from 'lucide-react-native/icons/link-2-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { InviteLayout } from '../../components/social/InviteLayout';
import { QueryStatus } from '../../components/social/QueryStatus';
import { useInviteAcceptance } from '../../hooks/social/useInviteAcceptance';
import { isUnusableInviteError, useInvitePreview } from '../../hooks/social/useInvitePreview';
import { formatAccountError } from '../../i18n/formatAccountError';
import { isolateName } from '../../i18n/isolateName';
import type { RootScreenProps } from '../../navigation/types';
import { removeReceivedInvite } from '../../store/receivedInviteStore';

interface AcceptedInviteProps {
  acceptance: Schemas['InviteAcceptanceRead'];
  onOpenFriends(): void;
}

function AcceptedInvite({ acceptance: { friend, grant }, onOpenFriends }: AcceptedInviteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InviteLayout
      inviterName={friend.displayName}
      isAccepted
      title={t('social:accept.friendAdded', { name: isolateName(friend.displayName) })}
      message={t(grant ? 'social:accept.message' : 'social:accept.notRewarded')}
      rewardMessage={grant ? t('social:accept.rewarded', { count: grant.days }) : undefined}
      actions={<Button label={t('social:accept.openFriends')} onPress={onOpenFriends} />}
    />
  );
}

function InviteContent({ route, navigation }: RootScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const preview = useInvitePreview(token);
  const { result, unusableError, isSignedIn, isRunning, errorMessage, acceptInvite } =
    useInviteAcceptance(token);

  function declineInvite(): void {
    removeReceivedInvite(token);
    navigation.goBack();
  }

  if (result)
    return (
      <AcceptedInvite
        acceptance={result}
        onOpenFriends={() => navigation.popTo('Tabs', { screen: 'Social' })}
      />
    );
  const inviteError = unusableError ?? preview.error;
  if (isUnusableInviteError(inviteError))
    return (
      <Screen navigationButton="close">
        <StatusMessage
          icon={Link2Off}
          color="warning"
          title={t('social:accept.unavailable')}
          message={formatAccountError(inviteError)}
        >
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        </StatusMessage>
      </Screen>
    );
  if (!preview.data)
    return (
      <Screen navigationButton="close">
        <QueryStatus query={preview} />
      </Screen>
    );

  const { inviterName, rewardDays } = preview.data;
  const actions = (
    <>
      {errorMessage !== undefined && <Notice icon={TriangleAlert} color="error" message={errorMessage} />}
      <Button
        label={t(isSignedIn ? 'social:accept.action' : 'social:accept.signIn')}
        isLoading={isRunning}
        onPress={acceptInvite}
      />
      <Button label={t('social:accept.decline')} variant="text" onPress={declineInvite} />
    </>
  );
  return (
    <InviteLayout
      inviterName={inviterName}
      isAccepted={false}
      title={t('social:accept.title', { name: isolateName(inviterName) })}
      message={t('social:accept.message')}
      rewardMessage={t('social:accept.reward', { count: rewardDays })}
      actions={actions}
    />
  );
}

/** A second link replaces the parameters of the open screen, so the key resets its state. */
export function InviteScreen(props: RootScreenProps<'Invite'>): ReactElement {
  return <InviteContent key={props.route.params.token} {...props} />;
}
