import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filterSessionsByDate } from '../../../domain/progress/sessions';
import { calculateTotals, convertToMinutes } from '../../../domain/progress/totals';
import { useCurrentWeek } from '../../../hooks/useCurrentWeek';
import { useHistoryStore } from '../../../store/historyStore';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { MuscleMap } from '../MuscleMap';
import { StatGrid } from '../StatGrid';

export function WeekCard(): ReactElement {
  const { t } = useTranslation();
  const dates = useCurrentWeek();
  const allSessions = useHistoryStore((history) => history.sessions);
  const sessions = filterSessionsByDate(allSessions, dates[0], dates[dates.length - 1]);
  const totals = calculateTotals(sessions);
  const minutes = convertToMinutes(totals.durationSeconds);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('progress:overview.thisWeek')}
      </AppText>
      <StatGrid
        stats={[
          {
            label: t('progress:totals.workouts', { count: totals.sessionCount }),
            value: totals.sessionCount,
          },
          { label: t('workoutSummary:totals.minutes', { count: minutes }), value: minutes },
          { label: t('workoutSummary:totals.reps', { count: totals.reps }), value: totals.reps },
        ]}
      />
      <MuscleMap sets={sessions.flatMap((session) => session.sets)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
