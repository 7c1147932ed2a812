import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { EXERCISES } from '../../domain/exercises/catalogue';
import { clampValue } from '../../domain/math';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import { ProCard } from './ProCard';

const RING_RADII = [26, 42, 58, 74, 90];

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The artwork shrinks on a short screen, so that the plans stay in view.
  const size = clampValue(useWindowDimensions().height * 0.3 - 110, 80, 220);
  const sideSize = size * 0.8;
  return (
    <ProCard style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 180 100" preserveAspectRatio="xMidYMid slice">
          {RING_RADII.map((ringRadius, index) => (
            <Circle
              key={ringRadius}
              cx={90}
              cy={35}
              r={ringRadius}
              fill={colors.proAccent}
              fillOpacity={index === 0 ? 0.16 : 0}
              stroke={colors.proAccent}
              strokeOpacity={0.3 / (index + 1)}
              strokeWidth={0.5}
            />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.figures}>
        <ExerciseArtwork exerciseId="split-squat" width={sideSize} height={sideSize} />
        <ExerciseArtwork exerciseId="sumo-squat" width={size} height={size} />
        <ExerciseArtwork exerciseId="romanian-deadlift" width={sideSize} height={sideSize} />
      </View>
      <View>
        <AppText role="heading" variant="title" isCentered>
          {t('pro:paywall.headline')}
        </AppText>
        <AppText variant="label" weight="medium" color="proAccent" isCentered>
          {t('pro:paywall.subheadline', { count: EXERCISES.length })}
        </AppText>
      </View>
    </ProCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
