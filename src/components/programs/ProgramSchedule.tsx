import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDayPlan, selectProgramSessions } from '../../domain/training/enrollment';
import type { Enrollment } from '../../domain/training/plan';
import type { Program } from '../../domain/training/programs/catalogue';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useDirectionalIcons } from '../../hooks/useDirectionalIcons';
import { useHistoryStore } from '../../store/historyStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ProgramDayCard, type ProgramDayStatus } from './ProgramDayCard';

interface ProgramScheduleProps {
  program: Program;
  /** Undefined for a preview. */
  enrollment: Enrollment | undefined;
}

/** The day list, one week at a time. It opens on the week of the next day. */
export function ProgramSchedule({ program, enrollment }: ProgramScheduleProps): ReactElement {
  const { t } = useTranslation();
  const { BackIcon, ForwardIcon } = useDirectionalIcons();
  const sessions = useHistoryStore((history) => history.sessions);
  const nextDayIndex = enrollment?.currentDay ?? 0;
  const weekCount = program.weekPhases.length;
  const [weekIndex, setWeekIndex] = useState(program.days.at(nextDayIndex)?.weekIndex ?? weekCount - 1);
  const weekTitle = t('programs:progress.week', { week: weekIndex + 1, total: weekCount });
  useChangeAnnouncement(weekTitle);

  function getStatus(dayIndex: number): ProgramDayStatus {
    if (!enrollment) return 'preview';
    if (dayIndex >= nextDayIndex) return dayIndex === nextDayIndex ? 'next' : 'upcoming';
    const isDone = selectProgramSessions(enrollment, sessions).some(
      (session) => session.program?.dayIndex === dayIndex,
    );
    return isDone ? 'done' : 'skipped';
  }

  return (
    <View style={styles.schedule}>
      <View style={styles.header}>
        <View accessible style={styles.title}>
          <AppText role="heading" variant="subheading">
            {weekTitle}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`programs:phases.${program.weekPhases[weekIndex]}`)}
          </AppText>
        </View>
        <IconButton
          icon={BackIcon}
          accessibilityLabel={t('programs:previousWeek')}
          disabled={weekIndex === 0}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
        <IconButton
          icon={ForwardIcon}
          accessibilityLabel={t('programs:nextWeek')}
          disabled={weekIndex === weekCount - 1}
          onPress={() => setWeekIndex(weekIndex + 1)}
        />
      </View>
      {program.days
        .filter((day) => day.weekIndex === weekIndex)
        .map((day) => (
          <ProgramDayCard
            key={day.index}
            day={day}
            plan={createDayPlan(program, day, enrollment?.difficultyFactor ?? 1)}
            status={getStatus(day.index)}
            isInitiallyExpanded={day.index === nextDayIndex}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  title: { flex: 1 },
});
