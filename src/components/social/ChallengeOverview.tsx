import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Challenge } from '../../api/types';
import { useVisibility } from '../../hooks/queries/profileQueries';
import { formatNumber } from '../../i18n/format';
import { formatAmount, formatMonthAndDay } from '../../i18n/formatSocial';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { RingMeter } from '../common/RingMeter';
import { ChallengeTags } from './ChallengeTags';
import { METRIC_STYLES } from './metricStyles';
import { VisibilitySwitch } from './VisibilitySwitch';

export function ChallengeOverview({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isVisible } = useVisibility();
  const { metric, target, isJoined } = challenge;
  const { icon: Icon, color } = METRIC_STYLES[metric];
  const progress = isJoined ? challenge.progress : null;
  return (
    <>
      <Card style={styles.card}>
        <RingMeter fraction={(progress ?? 0) / target} size={188} color={color}>
          <Icon size={24} color={colors[color]} />
          <AppText variant="largeTitle" isNumeric>
            {formatNumber(progress ?? target)}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            isCentered
            style={styles.unit}
          >
            {progress === null
              ? t(`social:metrics.${metric}`)
              : t('social:challenges.ofTarget', { amount: formatAmount(target, metric) })}
          </AppText>
        </RingMeter>
        <ChallengeTags challenge={challenge} />
        {!isJoined && (
          <AppText variant="label" color="textSecondary" isCentered>
            {t('social:challenges.joinHint', { date: formatMonthAndDay(challenge.startDate) })}
          </AppText>
        )}
      </Card>
      {!isVisible && (
        <>
          <Notice icon={EyeOff} color="warning" message={t('social:visibility.hiddenNotice')} />
          <VisibilitySwitch />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  unit: { maxWidth: 130 },
});
