import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import type { MuscleId } from '../../domain/exercises/types';
import { calculateMuscleLoads } from '../../domain/progress/muscleLoad';
import type { SetRecord } from '../../domain/training/session';
import { applyOpacity } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { MUSCLES_BY_REGION } from './bodyRegions';

const MUSCLE_COLOR = '#EF4444';
const LISTED_MUSCLE_COUNT = 5;
const BODY_SCALE = 0.48;
const MIN_LEGEND_WIDTH = 84;

function getLoadColor(fraction: number): string {
  return applyOpacity(MUSCLE_COLOR, 0.35 + 0.65 * fraction);
}

/** The front and back of the body, with the muscles that `sets` load. It has no card of its own. */
export function MuscleMap({ sets }: { sets: readonly Pick<SetRecord, 'exerciseId'>[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const loads = calculateMuscleLoads(sets);
  const names = loads.map(({ muscleId }) => t(`catalogue:muscles.${muscleId}`));
  const summary =
    loads.length > 0
      ? t('progress:muscles.summary', { muscles: names.join(', ') })
      : t('progress:muscles.empty');

  function getRegionColor(muscleIds: MuscleId[]): string {
    const load = loads.find(({ muscleId }) => muscleIds.includes(muscleId));
    return load ? getLoadColor(load.fraction) : applyOpacity(colors.textSecondary, 0.25);
  }
  const regions = Object.entries(MUSCLES_BY_REGION).map(([slug, muscleIds]) => ({
    slug: slug as Slug,
    color: getRegionColor(muscleIds),
  }));

  return (
    <View accessible role="img" accessibilityLabel={summary} style={styles.container}>
      <View aria-hidden pointerEvents="none" style={styles.bodies}>
        <Body data={regions} side="front" scale={BODY_SCALE} border="none" />
        <Body data={regions} side="back" scale={BODY_SCALE} border="none" />
      </View>
      <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {loads.length === 0 && (
          <AppText variant="label" color="textSecondary">
            {summary}
          </AppText>
        )}
        {loads.slice(0, LISTED_MUSCLE_COUNT).map(({ muscleId, fraction }, index) => (
          <View key={muscleId} style={styles.muscle}>
            <AppText variant="caption">{names[index]}</AppText>
            <View
              style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: getLoadColor(fraction) }]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  bodies: { flexDirection: 'row' },
  legend: { flexGrow: 1, gap: spacing.md },
  muscle: { gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.full },
});
