import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '../../api/types';
import { isChallengeCompleted } from '../../domain/social/challenges';
import { useToday } from '../../hooks/useToday';
import { formatChallengeStatus } from '../../i18n/formatSocial';
import { spacing } from '../../theme/tokens';
import { Tag } from '../common/Tag';

export function ChallengeTags({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isCompleted = isChallengeCompleted(challenge);
  return (
    <View style={styles.tags}>
      <Tag
        icon={isCompleted ? Check : CalendarDays}
        color={isCompleted ? 'success' : 'textSecondary'}
        label={formatChallengeStatus(challenge, today)}
      />
      <Tag
        icon={UsersRound}
        color="textSecondary"
        label={t('social:challenges.participants', { count: challenge.participantCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
