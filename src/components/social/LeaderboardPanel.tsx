import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLeaderboard, type LeaderboardFilter } from '../../hooks/queries/rankingQueries';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { METRICS } from './metricStyles';
import { RankingList } from './RankingList';

const SCOPES = ['friends', 'everyone'] as const;
const PERIODS = ['week', 'month'] as const;

export function LeaderboardPanel(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LeaderboardFilter>({
    scope: 'friends',
    period: 'week',
    metric: 'reps',
  });
  const query = useLeaderboard(filter);

  function renderChip<Key extends keyof LeaderboardFilter>(
    key: Key,
    value: LeaderboardFilter[Key],
    label: string,
  ): ReactElement {
    return (
      <Chip
        key={value}
        label={label}
        isSelected={filter[key] === value}
        onPress={() => setFilter({ ...filter, [key]: value })}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.group}>
          {SCOPES.map((scope) => renderChip('scope', scope, t(`social:scopes.${scope}`)))}
        </View>
        <View style={styles.group}>
          {PERIODS.map((period) => renderChip('period', period, t(`social:periods.${period}`)))}
        </View>
        <View style={styles.group}>
          {METRICS.map((metric) => renderChip('metric', metric, t(`social:metrics.${metric}`)))}
        </View>
      </View>
      <RankingList query={query} metric={filter.metric} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
  },
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
