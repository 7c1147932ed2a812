import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '../../api/types';
import { useChallenges } from '../../hooks/queries/rankingQueries';
import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { useToday } from '../../hooks/useToday';
import { formatAmount, formatChallengeStatus, formatChallengeTitle } from '../../i18n/formatSocial';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { IconTile } from '../common/IconTile';
import { RingMeter } from '../common/RingMeter';
import { Section } from '../common/Section';
import { StatusMessage } from '../common/StatusMessage';
import { ChallengeTags } from './ChallengeTags';
import { METRIC_STYLES } from './metricStyles';
import { QueryContent } from './QueryContent';

const GROUPS = ['joined', 'open', 'ended'] as const;
const EMBLEM_SIZE = 60;

function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { ForwardIcon } = useDirectionalIcons();
  const today = useToday();
  const { metric, target, isJoined, progress } = challenge;
  const { icon: Icon, color } = METRIC_STYLES[metric];
  const title = formatChallengeTitle(challenge);
  const amount = formatAmount(target, metric);
  const goalText =
    isJoined && progress !== null
      ? t('social:challenges.progress', { value: progress, amount })
      : t('social:challenges.goal', { amount });
  return (
    <PressableCard
      testID="challenge-card"
      accessibilityLabel={[title, goalText, formatChallengeStatus(challenge, today)].join(', ')}
      onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
      style={styles.card}
    >
      {isJoined ? (
        <RingMeter fraction={(progress ?? 0) / target} size={EMBLEM_SIZE} strokeWidth={6} color={color}>
          <Icon size={22} color={colors[color]} />
        </RingMeter>
      ) : (
        <IconTile icon={Icon} color={color} size={EMBLEM_SIZE} />
      )}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {goalText}
        </AppText>
        <ChallengeTags challenge={challenge} />
      </View>
      <ForwardIcon size={18} color={colors.textSecondary} />
    </PressableCard>
  );
}

export function ChallengeList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useChallenges();

  function getGroup({ endDate, isJoined }: Challenge): (typeof GROUPS)[number] {
    if (endDate < today) return 'ended';
    return isJoined ? 'joined' : 'open';
  }

  function renderChallenges(challenges: Challenge[]): ReactNode {
    if (challenges.length === 0)
      return (
        <StatusMessage
          icon={Target}
          title={t('social:challenges.emptyTitle')}
          message={t('social:challenges.emptyMessage')}
        />
      );
    return GROUPS.filter((group) => challenges.map(getGroup).includes(group)).map((group) => (
      <Section key={group} title={t(`social:challenges.groups.${group}`)}>
        {challenges
          .filter((challenge) => getGroup(challenge) === group)
          .map((challenge, index) => (
            <FadeInView key={challenge.id} index={index}>
              <ChallengeCard challenge={challenge} />
            </FadeInView>
          ))}
      </Section>
    ));
  }

  return <QueryContent query={query}>{renderChallenges}</QueryContent>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  text: { flex: 1 },
});
