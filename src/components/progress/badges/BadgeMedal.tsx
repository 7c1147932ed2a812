import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { BADGE_TIERS } from '../../../domain/progress/badgeCatalogue';
import type { BadgeProgress } from '../../../domain/progress/badges';
import { useTheme } from '../../../theme/useTheme';
import { BADGE_EMBLEMS, METRIC_STYLES, TIER_METALS, type Gradient } from './badgeArtwork';
import { BADGE_SHAPE_PATHS, RAYS_PATH, TIER_STAR_PATH, WING_PATHS } from './badgeShapes';

const STAR_SPACING = 10;
const LOCKED_METAL_ON_DARK: Gradient = { light: '#465265', dark: '#2A3342' };
const LOCKED_METAL_ON_LIGHT: Gradient = { light: '#DDE4ED', dark: '#B4C0D0' };

function renderGradient(id: string, { light, dark }: Gradient): ReactElement {
  return (
    <LinearGradient id={id} x1="0.2" y1="0" x2="0.7" y2="1">
      <Stop offset={0} stopColor={light} />
      <Stop offset={1} stopColor={dark} />
    </LinearGradient>
  );
}

/** The metric sets the shape and enamel, the tier sets the metal, and each badge has its own emblem. */
export function BadgeMedal({ badge, size }: { badge: BadgeProgress; size: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const id = useId();
  const isEarned = badge.earnedDate !== null;
  const lockedMetal = isDark ? LOCKED_METAL_ON_DARK : LOCKED_METAL_ON_LIGHT;
  const metal = isEarned ? TIER_METALS[badge.tier] : lockedMetal;
  const enamel = isEarned
    ? METRIC_STYLES[badge.metric]
    : { light: colors.surfaceElevated, dark: colors.surface };
  const shapePath = BADGE_SHAPE_PATHS[METRIC_STYLES[badge.metric].shape];
  const tierIndex = BADGE_TIERS.indexOf(badge.tier);
  const plateWidth = (tierIndex + 2) * STAR_SPACING;
  const metalFill = `url(#${id}metal)`;
  const Emblem = BADGE_EMBLEMS[badge.id];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          {renderGradient(`${id}metal`, metal)}
          {renderGradient(`${id}enamel`, enamel)}
          <ClipPath id={`${id}shape`}>
            <Path d={shapePath} />
          </ClipPath>
        </Defs>
        {WING_PATHS.slice(0, tierIndex).map((wingPath) => (
          <G key={wingPath}>
            <Path d={wingPath} fill={metalFill} />
            <Path d={wingPath} fill={metalFill} transform="scale(-1 1)" />
          </G>
        ))}
        <Path d={shapePath} fill={metalFill} stroke={metalFill} strokeWidth={10} strokeLinejoin="round" />
        <Path d={shapePath} fill={`url(#${id}enamel)`} stroke={enamel.dark} strokeLinejoin="round" />
        {isEarned && <Path d={RAYS_PATH} fill="white" opacity={0.09} clipPath={`url(#${id}shape)`} />}
        <Rect
          x={-plateWidth / 2}
          y={29}
          width={plateWidth}
          height={14}
          rx={7}
          fill={enamel.dark}
          stroke={metalFill}
          strokeWidth={2}
        />
        {BADGE_TIERS.slice(0, tierIndex + 1).map((tier, index) => (
          <Path
            key={tier}
            d={TIER_STAR_PATH}
            fill={metal.light}
            transform={`translate(${(index - tierIndex / 2) * STAR_SPACING} 36.3)`}
          />
        ))}
      </Svg>
      <View style={styles.emblem}>
        <Emblem size={size * 0.34} color={isEarned ? 'white' : colors.textSecondary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
