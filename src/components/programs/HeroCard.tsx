import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CoverArtwork } from './CoverArtwork';

const MAX_ARTWORK_SIZE = 160;
/** The part of the window's width that the padding and the title need. */
const RESERVED_WIDTH = 204;

interface HeroCardProps {
  /** A short label above the title. */
  overline: string;
  title: string;
  /** Shown under the title, beside the artwork. */
  details?: ReactNode;
  exerciseId: ExerciseId;
  color?: ColorName;
  children?: ReactNode;
}

export function HeroCard({
  overline,
  title,
  details,
  exerciseId,
  color = 'accent',
  children,
}: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, width - RESERVED_WIDTH) / Math.max(1, fontScale);
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[applyOpacity(colors[color], 0), applyOpacity(colors[color], 0.07)]}
        start={{ x: 0.3, y: 0.7 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label" weight="semibold" color={color}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {details}
        </View>
        <CoverArtwork exerciseId={exerciseId} size={artworkSize} color={color} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.button, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
