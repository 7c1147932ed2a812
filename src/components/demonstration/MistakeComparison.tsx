import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FormRule } from '../../domain/exercises/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { SegmentedControl } from '../common/SegmentedControl';

const FORM_VARIANTS = ['mistake', 'correct'] as const;
export type FormVariant = (typeof FORM_VARIANTS)[number];

interface MistakeComparisonProps {
  rule: FormRule;
  variant: FormVariant;
  onSelectVariant(variant: FormVariant): void;
  onClose?(): void;
}

/** Names a mistake and its fix, and switches the figure between the two. */
export function MistakeComparison({
  rule,
  variant,
  onSelectVariant,
  onClose,
}: MistakeComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SegmentedControl
        options={FORM_VARIANTS.map((value) => ({ value, label: t(`demonstration:variants.${value}`) }))}
        selectedValue={variant}
        onSelect={onSelectVariant}
      />
      <View style={styles.header}>
        <IconTile icon={TriangleAlert} color="warning" />
        <View style={styles.text}>
          <AppText role="heading" weight="semibold">
            {t(`coaching:messages.${rule.messageId}.mistake`)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t(`coaching:messages.${rule.messageId}.fix`)}
          </AppText>
        </View>
        {onClose && (
          <IconButton
            icon={X}
            color="textSecondary"
            isPlain
            accessibilityLabel={t('common:actions.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  closeButton: { margin: -spacing.md },
});
