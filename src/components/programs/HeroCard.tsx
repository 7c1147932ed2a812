import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import { clampValue } from '../../domain/math';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CoverArtwork } from './CoverArtwork';

const MIN_ARTWORK_SIZE = 112;
const MAX_ARTWORK_SIZE = 160;
/** The part of the card's width that the padding and the title need. */
const RESERVED_WIDTH = 198;
/** Below this card width, at the default text size, the title is smaller. */
const REGULAR_MIN_WIDTH = 340;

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
  const isRtl = useTranslation().i18n.dir() === 'rtl';
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const isCompact = width / fontScale < REGULAR_MIN_WIDTH;
  const artworkSize =
    clampValue(width - RESERVED_WIDTH, MIN_ARTWORK_SIZE, MAX_ARTWORK_SIZE) / Math.max(1, fontScale);
  return (
    <Card onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.card}>
      <LinearGradient
        colors={[applyOpacity(colors[color], 0), applyOpacity(colors[color], 0.07)]}
        start={{ x: isRtl ? 0.7 : 0.3, y: 0.7 }}
        end={{ x: isRtl ? 0 : 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="label" weight="semibold" color={color}>
            {overline}
          </AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            weight="bold"
            maxFontSizeMultiplier={1.7}
          >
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
