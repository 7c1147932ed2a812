import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '../../api/types';
import { calculateSum } from '../../domain/math';
import { getInitials } from '../../domain/social/initials';
import { applyOpacity, type ColorName } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

const AVATAR_COLORS: ColorName[] = ['accent', 'success', 'warning', 'error'];

function selectColor(displayName: string): ColorName {
  const hash = calculateSum([...displayName].map((character) => character.charCodeAt(0)));
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** Decorative: the person's name is always shown beside it. */
export function Avatar({
  person,
  size = 40,
}: {
  person: Pick<Person, 'displayName'>;
  size?: number;
}): ReactElement {
  const color = useTheme().colors[selectColor(person.displayName)];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size },
        { backgroundColor: applyOpacity(color, 0.22), borderColor: applyOpacity(color, 0.7) },
      ]}
    >
      <AppText
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(person.displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, borderWidth: 1.5 },
});
