import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenServerPage } from '../../hooks/settings/useOpenServerPage';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** Links to the terms and the privacy policy, above the `message` that the user agrees to. */
export function LegalTerms({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const openServerPage = useOpenServerPage();
  return (
    <View>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            role="link"
            variant="text"
            isCompact
            style={styles.link}
            label={t(`settings:about.${page}`)}
            onPress={() => openServerPage(page)}
          />
        ))}
      </View>
      <AppText variant="caption" weight="regular" color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
