import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EXERCISES } from '../../domain/exercises/catalogue';
import { clampValue } from '../../domain/math';
import { spacing } from '../../theme/tokens';
import { ArtworkArea } from '../artwork/ArtworkArea';
import { FigureGroup } from '../artwork/FigureGroup';
import { TintedCard } from '../artwork/TintedCard';
import { AppText } from '../common/AppText';

const EXERCISE_IDS = ['split-squat', 'sumo-squat', 'romanian-deadlift'] as const;

export function PaywallHero(): ReactElement {
  const { t } = useTranslation();
  // The artwork shrinks on a short screen, so that the plans stay in view.
  const minHeight = clampValue(useWindowDimensions().height * 0.3 - 110, 80, 220);
  return (
    <TintedCard color="proAccent" style={styles.card}>
      <ArtworkArea minHeight={minHeight}>
        {(size) => (
          <FigureGroup exerciseIds={EXERCISE_IDS} aspectRatio={0.85} color="proAccent" size={size} />
        )}
      </ArtworkArea>
      <View>
        <AppText role="heading" variant="title" isCentered>
          {t('pro:paywall.headline')}
        </AppText>
        <AppText variant="label" weight="medium" color="proAccent" isCentered>
          {t('pro:paywall.subheadline', { count: EXERCISES.length })}
        </AppText>
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.sm } });
