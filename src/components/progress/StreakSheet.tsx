import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Streak } from '../../domain/progress/streak';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { StatGrid } from './StatGrid';
import { WeekStrip } from './WeekStrip';

export function StreakSheet({ streak, onClose }: { streak: Streak; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('progress:streak.title', { count: streak.current })}
      message={t('progress:streak.rules')}
      onClose={onClose}
    >
      <Card>
        <StatGrid
          stats={[
            { label: t('progress:streak.current'), value: streak.current, color: 'warning' },
            { label: t('progress:streak.best'), value: streak.best },
            { label: t('progress:streak.freezes'), value: streak.freezes, color: 'accent' },
          ]}
        />
      </Card>
      <Card>
        <WeekStrip />
      </Card>
    </Sheet>
  );
}
