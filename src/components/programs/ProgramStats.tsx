import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateMean } from '../../domain/math';
import { estimateDurationMinutes } from '../../domain/training/plannedSets';
import type { Program } from '../../domain/training/programs/catalogue';
import { formatNumber } from '../../i18n/format';
import { StatTile } from '../common/StatTile';
import { WrappingRow } from '../common/WrappingRow';

export function ProgramStats({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const meanMinutes = calculateMean(program.days.map((day) => estimateDurationMinutes(day.items))) ?? 0;
  return (
    <WrappingRow minItemWidth={80}>
      <StatTile
        icon={CalendarDays}
        value={formatNumber(program.weekPhases.length)}
        label={t('programs:stats.weeks')}
      />
      <StatTile
        icon={Repeat}
        value={formatNumber(program.daysPerWeek)}
        label={t('programs:stats.daysPerWeek')}
      />
      <StatTile icon={Timer} value={formatNumber(meanMinutes)} label={t('programs:stats.minutes')} />
    </WrappingRow>
  );
}
