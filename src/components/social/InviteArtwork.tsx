import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import type { ArtworkSize } from '../artwork/ArtworkArea';
import { RingBackdrop } from '../artwork/RingBackdrop';
import { AppText } from '../common/AppText';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';

const NAME_HEIGHT = 36;
const FIGURE_ASPECT_RATIO = 0.56;

interface InviteArtworkProps {
  inviterName: string;
  isAccepted: boolean;
  size: ArtworkSize;
}

/** The inviter and the user face each other. The user's figure is faded until the invite is accepted. */
export function InviteArtwork({ inviterName, isAccepted, size }: InviteArtworkProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const diameter = Math.min(size.width, size.height);
  const height = diameter * 0.9 - NAME_HEIGHT;
  const width = Math.max(height * FIGURE_ASPECT_RATIO, 112);
  // The artwork faces left, so the figure on the left is mirrored.
  const mirroredIndex = i18n.dir() === 'rtl' ? 1 : 0;
  const people = [
    { name: inviterName, isFaded: false },
    { name: t('social:leaderboard.you'), isFaded: !isAccepted },
  ];
  return (
    <>
      <RingBackdrop diameter={diameter} color={isAccepted ? 'success' : 'accent'} />
      <View style={styles.people}>
        {people.map(({ name, isFaded }, index) => (
          <View key={index} style={[styles.person, { width }]}>
            <View style={[index === mirroredIndex && styles.mirrored, isFaded && styles.faded]}>
              <ExerciseArtwork
                exerciseId={isAccepted ? 'jumping-jack' : 'high-knees'}
                width={width}
                height={height}
              />
            </View>
            <View style={[styles.name, isFaded && styles.fadedName]}>
              <AppText variant="label" weight="semibold" numberOfLines={1} allowFontScaling={false}>
                {name}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  people: { flexDirection: 'row' },
  person: { alignItems: 'center', gap: spacing.xs },
  mirrored: { transform: [{ rotateY: '180deg' }] },
  faded: { opacity: 0.35 },
  name: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
  },
  fadedName: { borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
