import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenServerPage } from '../../hooks/settings/useOpenServerPage';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { CrashReportRow } from '../integrations/CrashReportRow';

export function AboutSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openServerPage = useOpenServerPage();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  return (
    <ListGroup title={t('settings:about.title')}>
      <ListRow
        icon={HeartPulse}
        title={t('settings:about.disclaimer')}
        onPress={() => setIsDisclaimerOpen(true)}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('settings:about.privacy')}
        subtitle={t('settings:about.privacySummary')}
        onPress={() => openServerPage('privacy')}
      />
      <CrashReportRow />
      <ListRow icon={FileText} title={t('settings:about.terms')} onPress={() => openServerPage('terms')} />
      <ListRow icon={Mail} title={t('settings:about.contact')} onPress={() => openServerPage('contact')} />
      <ListRow
        icon={Scale}
        title={t('settings:licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
      <Sheet
        isOpen={isDisclaimerOpen}
        title={t('settings:about.disclaimer')}
        message={t('settings:about.disclaimerText')}
        onClose={() => setIsDisclaimerOpen(false)}
      >
        <Button label={t('common:actions.done')} onPress={() => setIsDisclaimerOpen(false)} />
      </Sheet>
    </ListGroup>
  );
}
