import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Program } from '../../domain/training/programs/catalogue';
import { PROGRAM_LEVELS } from '../../domain/training/programs/types';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { getProgramColorName } from './goalAppearance';

/** The program's level as ascending bars with its name, followed by the Pro tag where it applies. */
export function LevelIndicator({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors[getProgramColorName(program)];
  return (
    <View style={styles.row}>
      <View style={styles.bars}>
        {PROGRAM_LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.bar,
              { height: 4 + 2 * level, backgroundColor, opacity: level <= program.level ? 1 : 0.25 },
            ]}
          />
        ))}
      </View>
      <AppText variant="label" weight="medium">
        {t(`programs:levels.${program.level}`)}
      </AppText>
      {program.proOnly && <Tag label={t('common:labels.pro')} color="proAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1.5 },
});
