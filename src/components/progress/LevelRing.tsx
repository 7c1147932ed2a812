import type { ReactElement } from 'react';

import { formatNumber } from '../../i18n/format';
import { AppText } from '../common/AppText';
import { RingMeter } from '../common/RingMeter';

interface LevelRingProps {
  level: number;
  fraction: number;
  size: number;
}

export function LevelRing({ level, fraction, size }: LevelRingProps): ReactElement {
  return (
    <RingMeter fraction={fraction} size={size}>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {formatNumber(level)}
      </AppText>
    </RingMeter>
  );
}
