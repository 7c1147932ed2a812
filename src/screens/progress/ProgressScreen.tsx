import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadingBlock } from '../../components/common/LoadingBlock';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { BadgeCollection } from '../../components/progress/badges/BadgeCollection';
import { EmptyProgress } from '../../components/progress/EmptyProgress';
import { HistoryBrowser } from '../../components/progress/history/HistoryBrowser';
import { Overview } from '../../components/progress/overview/Overview';
import { ProgressHeader } from '../../components/progress/ProgressHeader';
import { RecordList } from '../../components/progress/RecordList';
import { useHistoryStore, useIsHistoryComplete } from '../../store/historyStore';
import { spacing } from '../../theme/tokens';

const SEGMENTS = ['overview', 'records', 'history', 'badges'] as const;
type Segment = (typeof SEGMENTS)[number];

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const isHistoryComplete = useIsHistoryComplete();
  const hasSessions = useHistoryStore((history) => history.sessions.length > 0);
  const [segment, setSegment] = useState<Segment>('overview');

  if (!isHistoryComplete) {
    return (
      <Screen title={t('common:tabs.Progress')} isWide>
        <LoadingBlock height={66} />
        <LoadingBlock height={50} />
        <LoadingBlock height={420} />
      </Screen>
    );
  }

  const options = SEGMENTS.map((value) => ({ value, label: t(`progress:segments.${value}`) }));
  const header = (
    <View style={styles.header}>
      <ProgressHeader />
      <SegmentedControl<Segment> options={options} selectedValue={segment} onSelect={setSegment} />
    </View>
  );
  return (
    <Screen title={t('common:tabs.Progress')} isWide isScrollable={false}>
      {segment === 'history' && hasSessions ? (
        <HistoryBrowser header={header} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {header}
          {segment === 'overview' && <Overview />}
          {segment === 'records' && (hasSessions ? <RecordList /> : <EmptyProgress segment="records" />)}
          {segment === 'history' && <EmptyProgress segment="history" />}
          {segment === 'badges' && <BadgeCollection />}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
