import i18next from 'i18next';

import type { TodayWorkout } from '../../domain/training/enrollment';
import { listExerciseIds } from '../../domain/training/plannedSets';
import { formatPlanSize } from '../../i18n/formatPlan';
import type { WidgetContent, WidgetIconName, WidgetNode } from '../../services/widgets';
import type { ColorName } from '../../theme/themes';
import { createCaption, createColumn, createHeading, createIcon, createRow, SPACER } from './widgetNodes';

const LISTED_EXERCISE_COUNT = 4;

const STATUS_STYLES: Record<TodayWorkout['status'], { iconName: WidgetIconName; color: ColorName }> = {
  due: { iconName: 'play', color: 'accent' },
  trainedToday: { iconName: 'check', color: 'success' },
  restDay: { iconName: 'moon', color: 'textSecondary' },
};

function createOverline(status: TodayWorkout['status']): WidgetNode {
  const { iconName, color } = STATUS_STYLES[status];
  return createRow([
    createIcon(iconName, color),
    createHeading(i18next.t('devices:widgets.today'), 13, { color }),
  ]);
}

function createTitle(title: string): WidgetNode {
  return createHeading(title, 19, { maxLines: 2 });
}

/** Lists the first exercises after the warm-up. */
function createExerciseList({ day }: TodayWorkout): WidgetNode {
  const mainSets = day.items.slice(day.items.findIndex((set) => set.exerciseId === day.coverExerciseId));
  const rows = listExerciseIds(mainSets)
    .slice(0, LISTED_EXERCISE_COUNT)
    .map((exerciseId) => {
      const name = i18next.t(`catalogue:exercises.${exerciseId}.name`);
      const bullet: WidgetNode = { type: 'capsule', width: 4, height: 4, color: 'accent' };
      return createRow([bullet, createCaption(name, { size: 13, color: 'textPrimary' })], { gap: 8 });
    });
  return createColumn(rows, { gap: 4 });
}

function createNoProgramWidget(): WidgetContent {
  const title = i18next.t('devices:widgets.noProgram.title');
  const message = createCaption(i18next.t('devices:widgets.noProgram.message'), { maxLines: 3 });
  const nodes = [createOverline('due'), SPACER, createRow([createColumn([createTitle(title), message])])];
  return { url: 'formcue://programs', accessibilityLabel: title, small: nodes, medium: nodes };
}

export function createWorkoutWidget(workout: TodayWorkout | null): WidgetContent {
  if (!workout) return createNoProgramWidget();
  const { program, day, plan, status } = workout;
  const workoutName = i18next.t(`programs:workouts.${day.nameId}`);
  const [title, detail] =
    status === 'due'
      ? [workoutName, formatPlanSize(plan.items)]
      : [i18next.t(`home:${status}.title`), i18next.t('devices:widgets.next', { workout: workoutName })];
  const position = i18next.t('home:workout.position', { day: day.index + 1, total: program.days.length });
  const header = createColumn([createOverline(status), createTitle(title), createCaption(detail)]);
  const meter: WidgetNode = { type: 'meter', fraction: day.index / program.days.length };
  const programTitle = createColumn([createCaption(i18next.t(`programs:catalogue.${program.id}.title`))]);
  const createFooter = (caption: WidgetNode): WidgetNode =>
    createRow([createColumn([caption, meter], { gap: 5 })]);
  return {
    url: 'formcue://',
    accessibilityLabel: i18next.t('devices:widgets.workoutSummary', { title, detail, position }),
    small: [createRow([header]), SPACER, createFooter(createCaption(position))],
    medium: [
      createRow([header, createExerciseList(workout)], { gap: 16, align: 'start' }),
      SPACER,
      createFooter(createRow([programTitle, createCaption(position)])),
    ],
  };
}
