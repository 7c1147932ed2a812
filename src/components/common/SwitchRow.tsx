import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { applyOpacity } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = { true: colors.accent, false: applyOpacity(colors.textSecondary, 0.45) };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor="#FFFFFF"
        />
      }
    />
  );
}
