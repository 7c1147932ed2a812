import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Challenge } from '../../api/types';
import { createDateRange } from '../../domain/progress/calendar';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { Tag } from '../common/Tag';

export function ChallengeTags({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const remainingDayCount = createDateRange(useToday(), challenge.endDate).length;
  const isCompleted = challenge.isJoined && (challenge.progress ?? 0) >= challenge.target;
  return (
    <View style={styles.tags}>
      {isCompleted ? (
        <Tag icon={Check} color="success" label={t('social:challenges.completed')} />
      ) : (
        <Tag
          icon={CalendarDays}
          color="textSecondary"
          label={
            remainingDayCount > 0
              ? t('social:challenges.daysLeft', { count: remainingDayCount })
              : t('social:challenges.ended')
          }
        />
      )}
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
