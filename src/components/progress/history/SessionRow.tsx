import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateMeanFormScore, convertToMinutes } from '../../../domain/progress/totals';
import type { Session } from '../../../domain/training/session';
import { formatDate, formatNumber } from '../../../i18n/format';
import { formatDayNumber, formatWeekdayDate } from '../../../i18n/formatProgress';
import { formatSessionTitle } from '../../../i18n/formatSessionTitle';
import { getScoreColorName } from '../../../theme/scoreColor';
import { radius, spacing } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useTheme';
import { AppText } from '../../common/AppText';
import { PressableCard } from '../../common/Card';
import { DetailList } from '../../common/DetailList';
import { RingMeter } from '../../common/RingMeter';

interface SessionRowProps {
  session: Session;
  isSelected?: boolean;
  /** Shows the month in place of the weekday, for a list without month headings. */
  isMonthShown?: boolean;
  onPress(): void;
}

export function SessionRow({ session, isSelected, isMonthShown, onPress }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = formatSessionTitle(session);
  const score = calculateMeanFormScore(session.sets);
  const amounts = [
    t('common:amounts.sets', { count: session.sets.length }),
    t('common:amounts.minutes', { value: convertToMinutes(session.durationSeconds) }),
    t('common:amounts.calories', { value: Math.round(session.calories) }),
  ];
  const labels = [title, formatWeekdayDate(session.localDate), ...amounts];
  if (score !== null) labels.push(t('progress:session.formScore', { score }));
  return (
    <PressableCard
      testID="session-row"
      accessibilityLabel={labels.join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.date}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatDate(session.localDate, isMonthShown ? { month: 'short' } : { weekday: 'short' })}
        </AppText>
        <AppText variant="subheading" weight="bold" isNumeric maxFontSizeMultiplier={1.4}>
          {formatDayNumber(session.localDate)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <DetailList details={amounts} />
      </View>
      {score !== null && (
        <RingMeter fraction={score / 100} size={42} color={getScoreColorName(score)}>
          <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
            {formatNumber(score)}
          </AppText>
        </RingMeter>
      )}
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, marginTop: spacing.sm },
  selected: { borderColor: colors.accent },
  date: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceElevated,
  },
  text: { flex: 1 },
}));
