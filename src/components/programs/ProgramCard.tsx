import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Program } from '../../domain/training/programs/catalogue';
import { formatProgramEquipment } from '../../i18n/formatPlan';
import { spacing } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { DetailList } from '../common/DetailList';
import { CoverArtwork } from './CoverArtwork';
import { getProgramColorName } from './goalAppearance';
import { LevelIndicator } from './LevelIndicator';

const MAX_ARTWORK_SIZE = 112;
/** The part of the window's width that the padding and the text need. */
const RESERVED_WIDTH = 236;

interface ProgramCardProps {
  program: Program;
  /** Marks the program whose detail is shown beside the list. */
  isSelected: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function ProgramCard({ program, isSelected, onPress, children }: ProgramCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const title = t(`programs:catalogue.${program.id}.title`);
  const details = [
    t('programs:amounts.weeks', { count: program.weekPhases.length }),
    t('programs:amounts.daysPerWeek', { count: program.daysPerWeek }),
    formatProgramEquipment(program),
  ];
  const hints = [
    ...details,
    t(`programs:levels.${program.level}`),
    program.proOnly && t('common:labels.pro'),
  ];
  return (
    <PressableCard
      accessibilityLabel={title}
      accessibilityHint={hints.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          <DetailList details={details} />
          <LevelIndicator program={program} />
        </View>
        <View style={styles.artwork}>
          <CoverArtwork
            exerciseId={program.coverExerciseId}
            size={Math.min(MAX_ARTWORK_SIZE, width - RESERVED_WIDTH) / Math.max(1, fontScale)}
            color={getProgramColorName(program)}
          />
        </View>
      </View>
      {children}
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
  artwork: { margin: -spacing.xs },
}));
