import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { TextField } from '../common/TextField';

const REASONS: Schemas['ReportReason'][] = ['harassment', 'inappropriate_name', 'cheating', 'spam', 'other'];
const MAX_TEXT_LENGTH = 300;

export interface ReportDraft {
  reason?: Schemas['ReportReason'];
  text: string;
}

interface ReportFormProps {
  draft: ReportDraft;
  onChange(draft: ReportDraft): void;
  onSubmit(report: Required<ReportDraft>): void;
}

export function ReportForm({ draft: { reason, text }, onChange, onSubmit }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { length } = [...text.trim()];
  const isTooLong = length > MAX_TEXT_LENGTH;
  return (
    <>
      <View style={styles.reasons}>
        {REASONS.map((option) => (
          <Chip
            key={option}
            label={t(`social:report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => onChange({ reason: option, text })}
          />
        ))}
      </View>
      <TextField
        label={t('social:report.details')}
        value={text}
        onChangeText={(nextText) => onChange({ reason, text: nextText })}
        errorMessage={isTooLong ? t('social:report.tooLong', { max: MAX_TEXT_LENGTH, length }) : undefined}
        multiline
        textAlignVertical="top"
        style={styles.details}
      />
      <Button
        label={t('social:report.submit')}
        disabled={!reason || isTooLong}
        onPress={() => reason && onSubmit({ reason, text: text.trim() })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  details: { minHeight: 88 },
});
