import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licenses from '../../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { spacing } from '../../theme/tokens';

type LicensedWork = (typeof licenses.works)[number];

export function LicensesScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedWork, setSelectedWork] = useState<LicensedWork | null>(null);
  // The terms are in English and stay flush left. React Native mirrors `textAlign`.
  const termsAlignment = i18n.dir() === 'rtl' ? 'right' : 'left';
  return (
    <Screen title={t('settings:licenses.title')} navigationButton="back" isScrollable={false}>
      <FlashList
        data={licenses.works}
        keyExtractor={(work) => work.name}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.introduction}>
            {t('settings:licenses.introduction')}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setSelectedWork(item)} />
        )}
      />
      {selectedWork && (
        <Sheet
          isOpen
          title={selectedWork.name}
          message={selectedWork.copyright || selectedWork.license}
          onClose={() => setSelectedWork(null)}
        >
          <AppText variant="label" style={{ textAlign: termsAlignment }}>
            {licenses.terms[selectedWork.termsIndex]}
          </AppText>
          <Button label={t('common:actions.done')} onPress={() => setSelectedWork(null)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.lg, paddingTop: spacing.xs } });
