import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { radius, spacing } from '../../theme/tokens';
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
      <FigureBackdrop />
      <FigureViewport exerciseId={EXERCISE_ID} store={store} style={styles.figure} />
      <FadeInView index={3} style={styles.counterPosition}>
        <Card style={styles.counter}>
          <RingMeter fraction={repCount / TARGET_REP_COUNT} size={72}>
            <AppText variant="largeTitle" isNumeric maxFontSizeMultiplier={1}>
              {formatNumber(repCount)}
            </AppText>
          </RingMeter>
        </Card>
      </FadeInView>
      <FadeInView index={6}>
        <Card style={styles.cue}>
          <Volume2 size={18} color={colors.accent} />
          <AppText variant="label" weight="semibold" maxFontSizeMultiplier={1.2} style={styles.cueText}>
            {t('coaching:messages.knee-valgus.cue')}
          </AppText>
        </Card>
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: 520, minHeight: 240, alignSelf: 'center' },
  figure: { flex: 1 },
  // The figure is not mirrored in a right-to-left layout, so the counter is not either.
  counterPosition: { position: 'absolute', top: '6%', width: '100%', direction: 'ltr' },
  counter: { alignSelf: 'flex-start', padding: 6, borderRadius: radius.full },
  cue: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
  },
  cueText: { flexShrink: 1 },
});
