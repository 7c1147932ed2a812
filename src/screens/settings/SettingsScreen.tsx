import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ProStatusCard } from '../../components/pro/ProStatusCard';
import { AboutSettings } from '../../components/settings/AboutSettings';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings';
import { AppVersion } from '../../components/settings/AppVersion';
import { CameraSettings } from '../../components/settings/CameraSettings';
import { ProfileSettings } from '../../components/settings/ProfileSettings';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme/tokens';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const columnStyle = [styles.groups, isTablet && styles.tabletColumn];
  return (
    <Screen title={t('settings:title')} navigationButton="back" isWide={isTablet}>
      <View style={[styles.groups, isTablet && styles.tabletColumns]}>
        <View style={columnStyle}>
          <ProStatusCard />
          <CameraSettings />
          <ProfileSettings />
        </View>
        <View style={columnStyle}>
          <AppearanceSettings />
          <AboutSettings />
        </View>
      </View>
      <AppVersion />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.xl },
  tabletColumns: { flexDirection: 'row' },
  tabletColumn: { flex: 1 },
});
