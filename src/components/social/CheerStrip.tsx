import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getLocalDate } from '../../domain/dates';
import { useCheers } from '../../hooks/queries/friendQueries';
import { useOpenPersonMenu } from '../../hooks/social/useOpenPersonMenu';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/format';
import { formatMonthAndDay } from '../../i18n/formatSocial';
import { radius, spacing } from '../../theme/tokens';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { Section } from '../common/Section';
import { Avatar } from './Avatar';

export function CheerStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const today = useToday();
  const openPersonMenu = useOpenPersonMenu();
  const cheers = useCheers().data ?? [];
  if (cheers.length === 0) return null;
  return (
    <Section title={t('social:cheers.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={!isTablet && styles.fullBleed}
        contentContainerStyle={[styles.strip, !isTablet && styles.inset]}
      >
        {cheers.map(({ id, sender, createdAt }) => (
          <PressableCard
            key={id}
            testID="cheer"
            accessibilityLabel={t('social:cheers.received', { name: sender.displayName })}
            onPress={() => openPersonMenu(sender)}
            style={styles.cheer}
          >
            <View>
              <Avatar person={sender} />
              <View style={styles.badge}>
                <PartyPopper size={11} color={colors.textOnAccent} />
              </View>
            </View>
            <View style={styles.text}>
              <AppText variant="label" weight="semibold" numberOfLines={1}>
                {sender.displayName}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {getLocalDate(Date.parse(createdAt)) === today
                  ? formatDate(createdAt, { timeStyle: 'short' })
                  : formatMonthAndDay(createdAt)}
              </AppText>
            </View>
          </PressableCard>
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { gap: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
  cheer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radius.full,
  },
  text: { maxWidth: 160 },
  badge: {
    position: 'absolute',
    bottom: -4,
    end: -6,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
