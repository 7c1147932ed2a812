import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';

const ICONS = { overview: ChartLine, records: Trophy, history: CalendarDays };

export function EmptyProgress({ segment }: { segment: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon={ICONS[segment]}
      title={t(`progress:${segment}.emptyTitle`)}
      message={t(`progress:${segment}.emptyMessage`)}
    >
      <Button
        label={t('progress:overview.browseExercises')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Exercises' })}
      />
      <Button
        label={t('common:actions.logManually')}
        variant="secondary"
        onPress={() => navigation.navigate('ManualLog')}
      />
    </StatusMessage>
  );
}
