import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth } from '../../domain/progress/calendar';
import { useToday } from '../../hooks/useToday';
import { useHistoryStore } from '../../store/historyStore';
import { spacing } from '../../theme/tokens';
import { Section } from '../common/Section';
import { SessionRow } from '../progress/history/SessionRow';
import { StarterExercises } from './StarterExercises';

const MAX_SESSION_COUNT = 3;

export function RecentWorkouts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useHistoryStore((history) => history.sessions);
  const currentMonth = getMonth(useToday());
  if (sessions.length === 0) return <StarterExercises />;
  return (
    <Section title={t('home:recentWorkouts')}>
      <View style={styles.rows}>
        {sessions
          .slice(-MAX_SESSION_COUNT)
          .reverse()
          .map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              isMonthShown={getMonth(session.localDate) !== currentMonth}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            />
          ))}
      </View>
    </Section>
  );
}

// Cancels the first row's top margin.
const styles = StyleSheet.create({ rows: { marginTop: -spacing.sm } });
