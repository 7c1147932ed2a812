import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import { SignedIn } from '../../components/account/SignedIn';
import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Columns';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ChallengeList } from '../../components/social/ChallengeList';
import { CheerStrip } from '../../components/social/CheerStrip';
import { FriendList } from '../../components/social/FriendList';
import { InvitePanel } from '../../components/social/InvitePanel';
import { LeaderboardPanel } from '../../components/social/LeaderboardPanel';
import { OfflineNotice } from '../../components/social/OfflineNotice';
import { PersonMenuProvider } from '../../components/social/PersonMenuProvider';
import { ReceivedInvites } from '../../components/social/ReceivedInvites';
import { SocialIntroduction } from '../../components/social/SocialIntroduction';
import { VisibilitySwitch } from '../../components/social/VisibilitySwitch';
import { useAccountProfile } from '../../hooks/queries/profileQueries';
import { useOpenServerPage } from '../../hooks/settings/useOpenServerPage';
import { useInviteSharing } from '../../hooks/social/useInviteSharing';
import { useIsTablet } from '../../hooks/useIsTablet';
import { selectIsHistoryOwner, useAccountStore } from '../../store/accountStore';

const SEGMENTS = ['friends', 'challenges', 'leaderboard'] as const;

type Segment = (typeof SEGMENTS)[number];

function SocialSegments({ hasInvitePanel }: { hasInvitePanel: boolean }): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('friends');
  const options = SEGMENTS.map((value) => ({ value, label: t(`social:segments.${value}`) }));
  return (
    <PersonMenuProvider>
      <SegmentedControl<Segment> options={options} selectedValue={segment} onSelect={setSegment} />
      {segment === 'friends' && (
        <>
          <ReceivedInvites />
          <CheerStrip />
          <FriendList />
          {hasInvitePanel && <InvitePanel />}
        </>
      )}
      {segment === 'challenges' && <ChallengeList />}
      {segment === 'leaderboard' && <LeaderboardPanel />}
    </PersonMenuProvider>
  );
}

function SuspensionMessage(): ReactElement {
  const { t } = useTranslation();
  const openServerPage = useOpenServerPage();
  return (
    <Screen title={t('common:tabs.Social')}>
      <StatusMessage
        icon={ShieldAlert}
        color="error"
        title={t('social:suspended.title')}
        message={t('account:errors.account_suspended')}
      >
        <Button
          label={t('social:suspended.contact')}
          variant="secondary"
          onPress={() => openServerPage('contact')}
        />
      </StatusMessage>
    </Screen>
  );
}

function SocialDashboard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { shareLink } = useInviteSharing();
  const isHistoryOwner = useAccountStore(selectIsHistoryOwner);
  const profile = useAccountProfile();
  if (hasErrorCode(profile.error, 'account_suspended')) return <SuspensionMessage />;

  const visibilitySwitch = profile.data && <VisibilitySwitch />;
  return (
    <Screen
      title={t('common:tabs.Social')}
      isWide={isTablet}
      headerActions={
        <IconButton icon={UserRoundPlus} accessibilityLabel={t('social:invite.share')} onPress={shareLink} />
      }
    >
      <OfflineNotice />
      {!isHistoryOwner && (
        <Notice
          icon={Merge}
          message={t('account:otherHistory.notice')}
          action={{
            label: t('account:otherHistory.review'),
            onPress: () => navigation.navigate('OtherHistory'),
          }}
        />
      )}
      {isTablet ? (
        <Columns
          start={<SocialSegments hasInvitePanel={false} />}
          end={
            <>
              {visibilitySwitch}
              <InvitePanel />
            </>
          }
        />
      ) : (
        <>
          {visibilitySwitch}
          <SocialSegments hasInvitePanel />
        </>
      )}
    </Screen>
  );
}

export function SocialScreen(): ReactElement {
  return (
    <SignedIn fallback={<SocialIntroduction />}>
      <SocialDashboard />
    </SignedIn>
  );
}
