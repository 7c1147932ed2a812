import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStreak } from '../../hooks/progress/useStreak';
import { InfoCard } from '../common/InfoCard';

const APPEARANCES = {
  trainedToday: { icon: CircleCheck, color: 'success' },
  restDay: { icon: Moon, color: 'accent' },
} as const;

/** Explains a day without a program workout. It mentions the streak only while one needs a session today. */
export function RestAdvice({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  const streak = useStreak();
  const needsSession = streak.current > 0 && !streak.isActiveToday;
  return (
    <InfoCard
      {...APPEARANCES[status]}
      title={t(`home:${status}.title`)}
      message={t(needsSession ? 'home:restDay.message' : 'home:trainedToday.message')}
    />
  );
}
