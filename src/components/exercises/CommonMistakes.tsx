import CirclePlay from 'lucide-react-native/icons/circle-play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormRule } from '../../domain/exercises/types';
import { useTheme } from '../../theme/useTheme';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface CommonMistakesProps {
  rules: readonly FormRule[];
  onSelect(rule: FormRule): void;
}

export function CommonMistakes({ rules, onSelect }: CommonMistakesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListGroup>
      {rules.map((rule) => (
        <ListRow
          key={rule.faultId}
          title={t(`coaching:messages.${rule.messageId}.mistake`)}
          subtitle={t(`coaching:messages.${rule.messageId}.fix`)}
          leading={<IconTile icon={TriangleAlert} color="warning" />}
          trailing={<CirclePlay size={22} color={colors.accent} />}
          onPress={() => onSelect(rule)}
        />
      ))}
    </ListGroup>
  );
}
