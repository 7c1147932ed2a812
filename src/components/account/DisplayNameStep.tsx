import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignInFlow } from '../../hooks/account/useSignIn';
import { useOpenServerPage } from '../../hooks/settings/useOpenServerPage';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { DisplayNameField } from './DisplayNameField';
import { StepHeading } from './StepHeading';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function DisplayNameStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const openServerPage = useOpenServerPage();
  return (
    <Screen
      navigationButton="back"
      onNavigate={flow.returnToEmail}
      footer={
        <Button label={t('account:create.submit')} isLoading={flow.isRunning} onPress={flow.createAccount} />
      }
    >
      <StepHeading
        icon={UserRoundPlus}
        title={t('account:create.title')}
        message={t('account:create.message', { email: flow.email })}
      />
      <DisplayNameField
        value={flow.displayName}
        onChangeText={flow.setDisplayName}
        onSubmitEditing={flow.createAccount}
        errorMessage={flow.errorMessage}
      />
      <View style={styles.agreement}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('account:create.agreement')}
        </AppText>
        <View style={styles.links}>
          {LEGAL_PAGES.map((page) => (
            <Button
              key={page}
              label={t(`account:create.${page}`)}
              role="link"
              variant="text"
              isCompact
              onPress={() => openServerPage(page)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  agreement: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
