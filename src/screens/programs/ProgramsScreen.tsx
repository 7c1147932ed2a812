import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ProgramDetail } from '../../components/programs/ProgramDetail';
import { ProgramList } from '../../components/programs/ProgramList';
import { PROGRAMS, type Program } from '../../domain/training/programs/catalogue';
import { useCurrentProgram } from '../../hooks/programs/useCurrentProgram';
import { useIsTablet } from '../../hooks/useIsTablet';

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const current = useCurrentProgram();
  const [selectedProgram, setSelectedProgram] = useState<Program>();
  const shownProgram = selectedProgram ?? current?.program ?? PROGRAMS[0];
  return (
    <Screen title={t('common:tabs.Programs')} isScrollable={false} isWide={isTablet}>
      {isTablet ? (
        <View style={styles.panes}>
          <View style={styles.listPane}>
            <ProgramList selectedProgram={shownProgram} onSelect={setSelectedProgram} />
          </View>
          <ProgramDetail key={shownProgram.id} program={shownProgram} />
        </View>
      ) : (
        <ProgramList onSelect={({ id }) => navigation.navigate('ProgramDetail', { programId: id })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 352 },
});
