import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayStatus } from '../../../hooks/progress/useDayStatus';
import { formatWeekdayDate } from '../../../i18n/formatProgress';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';

export function SelectedDayNotice({ date, onClear }: { date: string; onClear(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDayStatus = useDayStatus();
  const status = getDayStatus(date);
  const dateText = formatWeekdayDate(date);
  const messages = {
    active: dateText,
    frozen: t('progress:streak.freezeUsed', { date: dateText }),
    inactive: t('progress:history.emptyDay', { date: dateText }),
  };
  return (
    <>
      <Notice
        isAnnounced
        icon={status === 'frozen' ? Snowflake : undefined}
        message={messages[status]}
        action={{ label: t('progress:history.showAll'), onPress: onClear }}
      />
      {status !== 'active' && (
        <Button
          label={t('progress:history.logDay')}
          icon={NotebookPen}
          variant="secondary"
          onPress={() => navigation.navigate('ManualLog', { localDate: date })}
        />
      )}
    </>
  );
}
