import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '../../api/types';
import { SignedIn } from '../../components/account/SignedIn';
import { SignInRequired } from '../../components/account/SignInRequired';
import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Columns';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { StatusMessage } from '../../components/common/StatusMessage';
import { ChallengeOverview } from '../../components/social/ChallengeOverview';
import { OfflineNotice } from '../../components/social/OfflineNotice';
import { PersonMenuProvider } from '../../components/social/PersonMenuProvider';
import { QueryContent } from '../../components/social/QueryContent';
import { RankingList } from '../../components/social/RankingList';
import { useEnqueueWrite } from '../../hooks/queries/queuedWrites';
import { useChallenges, useStandings } from '../../hooks/queries/rankingQueries';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToday } from '../../hooks/useToday';
import { formatChallengeTitle, formatMonthAndDay } from '../../i18n/formatSocial';
import type { RootScreenProps } from '../../navigation/types';

function ChallengeDetail({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const enqueueWrite = useEnqueueWrite();
  const { id: challengeId, isJoined } = challenge;
  const standings = useStandings(challengeId);
  const isRunning = useToday() <= challenge.endDate;

  const joinButton = isRunning && !isJoined && (
    <Button
      label={t('social:challenges.join')}
      onPress={() => enqueueWrite({ type: 'joinChallenge', challengeId }, t('social:challenges.joined'))}
    />
  );
  const leaveButton = isRunning && isJoined && (
    <Button
      label={t('social:challenges.leave')}
      variant="secondary"
      onPress={() => enqueueWrite({ type: 'leaveChallenge', challengeId }, t('social:challenges.left'))}
    />
  );
  return (
    <Screen
      title={formatChallengeTitle(challenge)}
      subtitle={t('social:challenges.dates', {
        startDate: formatMonthAndDay(challenge.startDate),
        endDate: formatMonthAndDay(challenge.endDate),
      })}
      navigationButton="back"
      isWide={isTablet}
      footer={!isTablet && joinButton}
    >
      <OfflineNotice />
      <PersonMenuProvider>
        <Columns
          start={
            <>
              <ChallengeOverview challenge={challenge} />
              {isTablet && (joinButton || leaveButton)}
            </>
          }
          end={
            <Section title={t('social:challenges.standings')}>
              <RankingList query={standings} metric={challenge.metric} />
            </Section>
          }
        />
      </PersonMenuProvider>
      {!isTablet && leaveButton}
    </Screen>
  );
}

function ChallengeLoader({ challengeId }: { challengeId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useChallenges();
  const challenge = query.data?.find(({ id }) => id === challengeId);
  if (challenge) return <ChallengeDetail challenge={challenge} />;
  return (
    <Screen navigationButton="back">
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon={Target}
            title={t('social:challenges.ended')}
            message={t('account:errors.challenge_not_found')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function ChallengeScreen({ route }: RootScreenProps<'Challenge'>): ReactElement {
  return (
    <SignedIn fallback={<SignInRequired />}>
      <ChallengeLoader challengeId={route.params.challengeId} />
    </SignedIn>
  );
}
