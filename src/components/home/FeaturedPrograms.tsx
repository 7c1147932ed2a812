import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PROGRAMS } from '../../domain/training/programs/catalogue';
import { GOALS } from '../../domain/training/programs/types';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { spacing } from '../../theme/tokens';
import { Section } from '../common/Section';
import { ProgramCard } from '../programs/ProgramCard';

/** One program for each goal, in a tablet's two columns. */
export function FeaturedPrograms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentProgram = useCurrentProgram()?.program;
  const programs = GOALS.flatMap(
    (goal) => PROGRAMS.find((program) => program.goals[0] === goal && program !== currentProgram) ?? [],
  );
  return (
    <Section title={t('home:explorePrograms')}>
      <View style={styles.grid}>
        {programs.map((program) => (
          <View key={program.id} style={styles.cell}>
            <ProgramCard
              program={program}
              isSelected={false}
              onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
