import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useHistoryList,
  type CalendarSelection,
  type HistoryItem,
} from '../../../hooks/progress/useHistoryList';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { formatMonth } from '../../../i18n/formatProgress';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { HistoryCalendar } from './HistoryCalendar';
import { SelectedDayNotice } from './SelectedDayNotice';
import { SessionPane } from './SessionPane';
import { SessionRow } from './SessionRow';

/** `header` scrolls with the list on a phone, and stays above both panes on a tablet. */
export function HistoryBrowser({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { items, sessions, selection, setSelection } = useHistoryList();
  // After a deletion the pane stays empty, so that a double tap cannot delete the next session.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSession = selectedId ? sessions.find(({ id }) => id === selectedId) : sessions.at(0);

  function changeSelection(newSelection: CalendarSelection): void {
    setSelection(newSelection);
    setSelectedId(null);
  }

  function openSession(sessionId: string): void {
    if (isTablet) setSelectedId(sessionId);
    else navigation.navigate('SessionDetail', { sessionId });
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'session') {
      const isSelected = isTablet && item.session === selectedSession;
      return (
        <SessionRow
          session={item.session}
          isSelected={isSelected}
          onPress={() => openSession(item.session.id)}
        />
      );
    }
    return (
      <View style={styles.month}>
        <AppText role="heading" variant="subheading">
          {formatMonth(item.month)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('progress:workoutCount', { count: item.sessionCount })}
        </AppText>
      </View>
    );
  }

  return (
    <>
      {isTablet && <View style={styles.content}>{header}</View>}
      <View style={styles.panes}>
        <View style={[styles.pane, isTablet && styles.tabletList]}>
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {!isTablet && header}
                <HistoryCalendar selection={selection} onSelect={changeSelection} />
                {selection.date !== null && (
                  <SelectedDayNotice
                    date={selection.date}
                    onClear={() => changeSelection({ ...selection, date: null })}
                  />
                )}
              </View>
            }
          />
        </View>
        {isTablet && (
          <View style={styles.pane}>
            <SessionPane session={selectedSession} onDelete={setSelectedId} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  tabletList: { minWidth: 370, maxWidth: 420 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.lg },
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
});
