import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { Routine } from '../../domain/training/plan';
import { parseRoutineRow } from '../../domain/training/routineForm';
import { useRoutineForm } from '../../hooks/routines/useRoutineForm';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatPlanSize } from '../../i18n/formatPlan';
import { hideToast } from '../../store/toastStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ErrorText } from '../common/ErrorText';
import { Screen } from '../common/Screen';
import { SidebarLayout } from '../common/SidebarLayout';
import { TextField } from '../common/TextField';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { FirstExercisePrompt } from '../exercises/FirstExercisePrompt';
import { MuscleSection } from '../progress/MuscleSection';
import { RoutineRow } from './RoutineRow';

export function RoutineBuilder({ original }: { original: Routine | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const form = useRoutineForm(original);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { rows, rowActions } = form;
  const plannedSets = rows.flatMap(parseRoutineRow);

  function selectExercise(exerciseId: ExerciseId): void {
    setIsPickerOpen(false);
    form.addExercise(exerciseId);
  }

  const nameField = (
    <TextField
      {...form.nameField}
      label={t('routines:builder.name')}
      placeholder={t('routines:builder.namePlaceholder')}
      returnKeyType="done"
    />
  );
  const addButton = (
    <Button
      label={t('routines:builder.addExercise')}
      icon={Plus}
      variant="secondary"
      onPress={() => setIsPickerOpen(true)}
    />
  );
  return (
    <Screen
      title={t('routines:builder.title')}
      subtitle={rows.length > 0 ? formatPlanSize(plannedSets) : undefined}
      navigationButton="close"
      isScrollable={false}
      isWide={isTablet}
      footer={
        <View style={[styles.footer, isTablet && styles.tabletFooter]}>
          <ErrorText message={form.rowsErrorMessage} style={styles.error} />
          <Button label={t('routines:builder.save')} onPress={form.submitRoutine} />
        </View>
      }
    >
      <SidebarLayout
        sidebar={
          isTablet && (
            <>
              {nameField}
              <MuscleSection sets={plannedSets} />
            </>
          )
        }
      >
        <Animated.ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!isTablet && nameField}
          {rows.length === 0 ? (
            <FirstExercisePrompt
              title={t('routines:builder.empty.title')}
              message={t('routines:builder.empty.message')}
              onSelect={form.addExercise}
            >
              {addButton}
            </FirstExercisePrompt>
          ) : (
            <>
              <Sortable.Grid
                data={rows}
                customHandle
                rowGap={spacing.md}
                overDrag="vertical"
                activeItemScale={1.02}
                dragActivationDelay={0}
                dragActivationFailOffset={MIN_TOUCH_SIZE}
                scrollableRef={scrollRef}
                keyExtractor={(row) => row.id}
                onDragEnd={({ key, toIndex }) => rowActions.moveRow(key, toIndex)}
                renderItem={({ item, index }) => (
                  <RoutineRow
                    row={item}
                    index={index}
                    isLast={index === rows.length - 1}
                    isSubmitted={form.isSubmitted}
                    actions={rowActions}
                  />
                )}
              />
              {addButton}
            </>
          )}
        </Animated.ScrollView>
      </SidebarLayout>
      <ExercisePicker
        isOpen={isPickerOpen}
        onSelect={selectExercise}
        onClose={() => setIsPickerOpen(false)}
      />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        isSaved={form.isSaved}
        title={t('routines:discard.title')}
        message={t('routines:discard.message')}
        discardLabel={t('routines:discard.confirm')}
        onDiscard={hideToast}
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm },
  tabletFooter: { minWidth: '38%', alignSelf: 'flex-end' },
  error: { textAlign: 'center' },
});
