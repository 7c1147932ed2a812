import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromEpochDay, convertToEpochDay } from '../../domain/progress/calendar';
import { DAYS_PER_FREEZE } from '../../domain/progress/streak';
import { useStreak } from '../../hooks/progress/useStreak';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate } from '../../i18n/formatProgress';
import { Notice } from '../common/Notice';

const VISIBLE_DAY_COUNT = 2;

/** Explains a freeze for two days after it was used, unless the streak has ended since. */
export function FreezeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { current, frozenDays } = useStreak();
  const today = convertToEpochDay(useToday());
  const frozenDay = frozenDays.at(-1);
  if (frozenDay === undefined || today - frozenDay > VISIBLE_DAY_COUNT || current < DAYS_PER_FREEZE)
    return null;
  const date = formatWeekdayDate(convertFromEpochDay(frozenDay));
  return <Notice icon={Snowflake} message={t('progress:streak.freezeUsed', { date })} />;
}
