import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseInviteToken } from '../../domain/social/inviteLink';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

/** Takes a link that was received before the app was installed. */
export function PasteInviteButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(submittedText: string): void {
    const token = parseInviteToken(submittedText);
    setIsInvalid(token === null);
    setText(token === null ? submittedText : '');
    if (token === null) return;
    setIsOpen(false);
    navigation.navigate('Invite', { token });
  }

  return (
    <>
      <Button
        label={t('social:paste.action')}
        variant="text"
        icon={Link}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('social:paste.title')} onClose={() => setIsOpen(false)}>
        <TextField
          label={t('social:paste.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitText(text)}
          errorMessage={isInvalid ? t('social:paste.invalid') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
        />
        <Button
          label={t('social:paste.paste')}
          variant="secondary"
          icon={ClipboardPaste}
          onPress={() => clipboard.readText().then(submitText)}
        />
        <Button label={t('common:actions.continue')} onPress={() => submitText(text)} />
      </Sheet>
    </>
  );
}
