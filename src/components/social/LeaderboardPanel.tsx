import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLeaderboard, type LeaderboardFilter } from '../../hooks/queries/rankingQueries';
import { spacing } from '../../theme/tokens';
import { FilterMenu } from './FilterMenu';
import { METRICS } from './metricStyles';
import { RankingList } from './RankingList';

const SCOPES = ['friends', 'everyone'] as const;
const PERIODS = ['week', 'month'] as const;
const DEFAULT_FILTER: LeaderboardFilter = { scope: 'friends', period: 'week', metric: 'reps' };

export function LeaderboardPanel(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const query = useLeaderboard(filter);
  return (
    <>
      <View style={styles.filters}>
        <FilterMenu
          title={t('social:leaderboard.scope')}
          values={SCOPES}
          selectedValue={filter.scope}
          formatValue={(scope) => t(`social:scopes.${scope}`)}
          onSelect={(scope) => setFilter({ ...filter, scope })}
        />
        <FilterMenu
          title={t('social:leaderboard.period')}
          values={PERIODS}
          selectedValue={filter.period}
          formatValue={(period) => t(`social:periods.${period}`)}
          onSelect={(period) => setFilter({ ...filter, period })}
        />
        <FilterMenu
          title={t('social:leaderboard.metric')}
          values={METRICS}
          selectedValue={filter.metric}
          formatValue={(metric) => t(`social:metrics.${metric}`)}
          onSelect={(metric) => setFilter({ ...filter, metric })}
        />
      </View>
      <RankingList query={query} metric={filter.metric} />
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
