import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

export function CrashMessage({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusMessage
        icon={TriangleAlert}
        color="warning"
        title={t('common:crash.title')}
        message={t('common:crash.message')}
      >
        <Button label={t('common:actions.retry')} onPress={onRetry} />
      </StatusMessage>
    </View>
  );
}
