import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { applyOpacity, TINT_OPACITY } from '../../theme/themes';
import { leftToRightStyle, radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FadeInView } from '../common/FadeInView';
import { RingMeter } from '../common/RingMeter';
import { FigureViewport } from '../demonstration/FigureViewport';
import type { PlayerStore } from '../demonstration/playerStore';
import { usePlayerStore } from '../demonstration/usePlayerStore';
import { FigureBackdrop } from '../programs/FigureBackdrop';

const EXERCISE_ID = 'squat';
const INITIAL_REP_COUNT = 4;
const TARGET_REP_COUNT = 10;

/** Adds a rep for each loop of the demonstration, and returns to 1 after `TARGET_REP_COUNT`. */
function useRepCount(store: PlayerStore): number {
  const [repCount, setRepCount] = useState(INITIAL_REP_COUNT);
  useEffect(
    () =>
      store.subscribe(({ progress }, previous) => {
        if (progress < previous.progress) setRepCount((count) => (count % TARGET_REP_COUNT) + 1);
      }),
    [store],
  );
  return repCount;
}

/** Illustrates a camera set: the moving figure, its rep count and a spoken cue. */
export function WelcomeFigure(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = usePlayerStore(EXERCISE_ID);
  const repCount = useRepCount(store);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.fill}>
        <FigureBackdrop />
        <FigureViewport exerciseId={EXERCISE_ID} store={store} style={styles.fill} />
      </View>
      {/* The figure is not mirrored in a right-to-left layout, so the counter is not either. */}
      <FadeInView index={3} style={[styles.counterPosition, leftToRightStyle]}>
        <Card style={styles.counter}>
          <RingMeter fraction={repCount / TARGET_REP_COUNT} size={76} strokeWidth={5}>
            <AppText variant="title" isNumeric maxFontSizeMultiplier={1}>
              {formatNumber(repCount)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.counterLabel}
            >
              {t('common:labels.reps')}
            </AppText>
          </RingMeter>
        </Card>
      </FadeInView>
      <FadeInView index={6}>
        <View style={[styles.cue, { backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) }]}>
          <Volume2 size={18} color={colors.accent} />
          <AppText
            variant="label"
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={1.2}
            style={styles.cueText}
          >
            {t('coaching:messages.knee-valgus.cue')}
          </AppText>
        </View>
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: 520, minHeight: 200, alignSelf: 'center' },
  fill: { flex: 1 },
  counterPosition: { position: 'absolute', top: '6%', width: '100%' },
  counter: { alignSelf: 'flex-start', padding: spacing.xs, borderRadius: radius.full },
  counterLabel: { maxWidth: 52, marginTop: -spacing.xs },
  cue: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  cueText: { flexShrink: 1 },
});
