import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAchievements } from '../../hooks/progress/useAchievements';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { BadgeGrid } from './badges/BadgeGrid';
import { Celebration } from './badges/Celebration';
import { LevelRing } from './LevelRing';
import { NewRecords } from './NewRecords';

/** The level, badges and records that a session earned. It renders nothing when there are none. */
export function SessionAchievements({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const achievements = useAchievements(sessionId);
  if (!achievements) return null;
  const { reachedLevel, badges, records } = achievements;
  return (
    <>
      {reachedLevel !== null && (
        <Card accessible style={styles.levelCard}>
          <Celebration key={reachedLevel} kind="level" achievementId={String(reachedLevel)} size={72}>
            <LevelRing level={reachedLevel} fraction={1} size={72} />
          </Celebration>
          <View style={styles.levelText}>
            <AppText variant="label" weight="semibold" color="accent">
              {t('progress:achievements.levelUp')}
            </AppText>
            <AppText variant="title">{t('progress:level.title', { level: reachedLevel })}</AppText>
          </View>
        </Card>
      )}
      {badges.length > 0 && (
        <Section title={t('progress:achievements.badges', { count: badges.length })}>
          <BadgeGrid badges={badges} isCelebrated />
        </Section>
      )}
      {records.length > 0 && (
        <Section title={t('progress:achievements.records', { count: records.length })}>
          <NewRecords records={records} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  levelCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, padding: spacing.xl },
  levelText: { flex: 1 },
});
