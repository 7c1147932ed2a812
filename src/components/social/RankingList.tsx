import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '../../api/types';
import type { Ranking, RankingQuery } from '../../hooks/queries/rankingQueries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { Podium, PODIUM_SIZE } from './Podium';
import { QueryContent } from './QueryContent';
import { RankingEntry } from './RankingEntry';

/** A leaderboard or a challenge's standings. */
export function RankingList({ query, metric }: { query: RankingQuery; metric: Metric }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function renderRanking({ entries, unlistedOwnEntry }: Ranking): ReactElement {
    if (entries.length === 0)
      return (
        <StatusMessage
          icon={Trophy}
          title={t('social:leaderboard.emptyTitle')}
          message={t('social:leaderboard.emptyMessage')}
        />
      );

    const hasPodium = !isLargeText && entries.length >= PODIUM_SIZE && entries[PODIUM_SIZE - 1].value > 0;
    return (
      <View style={styles.list}>
        {hasPodium && (
          <Podium
            entries={entries.slice(0, PODIUM_SIZE).map((entry) => ({
              rank: entry.rank,
              content: <RankingEntry entry={entry} metric={metric} layout="podium" />,
            }))}
          />
        )}
        {entries.slice(hasPodium ? PODIUM_SIZE : 0).map((entry) => (
          <RankingEntry key={entry.user.id} entry={entry} metric={metric} layout="row" />
        ))}
        {query.hasNextPage && (
          <Button
            label={t('social:leaderboard.showMore')}
            variant="text"
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {unlistedOwnEntry && <RankingEntry entry={unlistedOwnEntry} metric={metric} layout="row" />}
      </View>
    );
  }

  return <QueryContent query={query}>{renderRanking}</QueryContent>;
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
