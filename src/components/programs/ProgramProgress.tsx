import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { BarMeter } from '../common/BarMeter';

export function ProgramProgress({ program, enrollment, isFinished }: CurrentProgram): ReactElement {
  const { t } = useTranslation();
  const nextDay = program.days.at(enrollment.currentDay);
  const progressText = t('programs:progress.days', {
    done: enrollment.currentDay,
    count: program.days.length,
  });
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="label" weight="semibold" color={isFinished ? 'success' : 'textPrimary'}>
          {nextDay
            ? t('programs:progress.week', { week: nextDay.weekIndex + 1, total: program.weekPhases.length })
            : t('programs:progress.finished')}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {progressText}
        </AppText>
      </View>
      <BarMeter
        fraction={enrollment.currentDay / program.days.length}
        color={isFinished ? 'success' : 'accent'}
        accessibilityLabel={progressText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
