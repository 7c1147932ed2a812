import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTarget } from '../../domain/training/plannedSets';
import { formatTarget } from '../../i18n/formatTarget';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ExerciseArtwork } from '../exercises/ExerciseArtwork';
import type { SetStepProps } from './stepProps';

/** The exercise's picture and the set's target. It grows into the free space of its parent. */
export function SetArtworkCard({
  set,
  onOpenInstructions,
}: Pick<SetStepProps, 'set' | 'onOpenInstructions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {getTarget(set) > 0 && (
          <Tag color="textPrimary" label={t('workout:manual.target', { target: formatTarget(set) })} />
        )}
        <Button
          label={t('library:detail.steps')}
          icon={CirclePlay}
          variant="text"
          isCompact
          style={styles.instructionsButton}
          onPress={onOpenInstructions}
        />
      </View>
      <View style={styles.artworkArea}>
        <View style={StyleSheet.absoluteFill}>
          <ExerciseArtwork exerciseId={set.exerciseId} width="100%" height="100%" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingTop: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  instructionsButton: { marginStart: 'auto', paddingHorizontal: 0 },
  artworkArea: { flexGrow: 1, minHeight: 140 },
});
