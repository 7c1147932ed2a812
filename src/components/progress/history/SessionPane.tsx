import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Session } from '../../../domain/training/session';
import { formatMediumDate } from '../../../i18n/formatProgress';
import { formatSessionTitle } from '../../../i18n/formatSessionTitle';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { StatusMessage } from '../../common/StatusMessage';
import { SessionActions } from './SessionActions';
import { SessionDetail } from './SessionDetail';

interface SessionPaneProps {
  session: Session | undefined;
  onDelete(sessionId: string): void;
}

/** The detail beside the history list on a tablet. */
export function SessionPane({ session, onDelete }: SessionPaneProps): ReactElement {
  const { t } = useTranslation();
  if (!session)
    return (
      <StatusMessage
        icon={CalendarDays}
        title={t('progress:history.selectTitle')}
        message={t('progress:history.selectMessage')}
      />
    );
  return (
    <ScrollView key={session.id} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {formatSessionTitle(session)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {formatMediumDate(session.localDate)}
          </AppText>
        </View>
        <SessionActions session={session} onDelete={() => onDelete(session.id)} />
      </View>
      <SessionDetail session={session} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingEnd: spacing.lg, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
