import i18next from 'i18next';

import { calculateSum } from '../../domain/math';
import { formatNumber } from '../../i18n/format';
import type { WidgetContent, WidgetNode } from '../../services/widgets';
import { createCaption, createColumn, createHeading, createIcon, createRow, SPACER } from './widgetNodes';

interface DayCalories {
  label: string;
  calories: number;
}

function createTrendChart(days: DayCalories[], barWidth: number, maxHeight: number): WidgetNode {
  const maxCalories = Math.max(1, ...days.map((day) => day.calories));
  const bars = days.map(({ label, calories }, index) => {
    const height = Math.round(barWidth + ((maxHeight - barWidth) * calories) / maxCalories);
    const isToday = index === days.length - 1;
    return createColumn(
      [
        { type: 'capsule', width: barWidth, height, color: calories > 0 ? 'accent' : 'border' },
        isToday ? createHeading(label, 10) : createCaption(label, { size: 10 }),
      ],
      { gap: 3, align: 'center', isFlexible: false },
    );
  });
  return createRow(bars.flatMap((bar) => [SPACER, bar]).slice(1), { gap: 0, align: 'end' });
}

/** `days` is the week that ends today. */
export function createCaloriesWidget(days: DayCalories[], streakDayCount: number): WidgetContent {
  const today = Math.round(days[days.length - 1].calories);
  const week = Math.round(calculateSum(days.map((day) => day.calories)));
  const unit = createCaption(i18next.t('devices:widgets.caloriesToday'));
  const streak = [
    createIcon('flame', streakDayCount > 0 ? 'warning' : 'textSecondary'),
    createHeading(formatNumber(streakDayCount), 14),
  ];
  const streakText =
    streakDayCount > 0
      ? i18next.t('devices:widgets.streak', { count: streakDayCount })
      : i18next.t('devices:widgets.noStreak');
  return {
    url: 'formcue://progress',
    accessibilityLabel: i18next.t('devices:widgets.caloriesSummary', { today, week, count: streakDayCount }),
    small: [
      createRow([createColumn([createHeading(formatNumber(today), 30)]), ...streak], { gap: 2 }),
      unit,
      SPACER,
      createTrendChart(days, 10, 40),
    ],
    medium: [
      createRow([
        streak[0],
        createColumn([createHeading(streakText, 13)]),
        createCaption(i18next.t('devices:widgets.weekCalories', { value: week })),
      ]),
      SPACER,
      createRow(
        [
          createColumn([createHeading(formatNumber(today), 48), unit], { gap: 0 }),
          createColumn([createTrendChart(days, 14, 70)]),
        ],
        { align: 'end' },
      ),
    ],
  };
}
