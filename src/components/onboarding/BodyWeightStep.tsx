import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { DEFAULT_BODY_WEIGHT_KG } from '../../domain/training/calories';
import { useBodyWeightField } from '../../hooks/onboarding/useBodyWeightField';
import { formatWeight } from '../../i18n/format';
import { radius, textVariants } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';
import { UnitSelector } from '../common/UnitSelector';
import { CalorieExample } from './CalorieExample';
import { QuizStep, type QuizStepPosition } from './QuizStep';

export function BodyWeightStep({
  onContinue,
  ...position
}: QuizStepPosition & { onContinue(): void }): ReactElement {
  const { t } = useTranslation();
  const { text, unit, weightKg, errorMessage, changeText, changeUnit, saveProfile } = useBodyWeightField();

  function submitWeight(): void {
    if (!saveProfile()) return;
    Keyboard.dismiss();
    onContinue();
  }

  return (
    <QuizStep
      {...position}
      title={t('onboarding:bodyWeight.title')}
      message={t('onboarding:bodyWeight.message')}
      skipLabel={t('common:actions.skip')}
      onSkip={onContinue}
      onContinue={submitWeight}
    >
      <UnitSelector unit={unit} onChange={changeUnit} />
      <TextField
        testID="body-weight"
        label={t('onboarding:bodyWeight.label', { unit: t(`common:units.${unit}`) })}
        value={text}
        inputMode="decimal"
        weight="bold"
        maxFontSizeMultiplier={1.2}
        errorMessage={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitWeight}
        style={styles.input}
      />
      <AppText variant="label" color="textSecondary">
        {t('onboarding:bodyWeight.hint', { weight: formatWeight(DEFAULT_BODY_WEIGHT_KG, unit, 0) })}
      </AppText>
      <CalorieExample bodyWeightKg={weightKg} />
    </QuizStep>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 96,
    borderRadius: radius.button,
    fontSize: textVariants.display.fontSize,
    textAlign: 'center',
  },
});
