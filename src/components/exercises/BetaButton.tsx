import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Button } from '../common/Button';
import { PressableScale } from '../common/PressableScale';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';

/** A BETA badge that opens its explanation. */
export function BetaButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableScale
        accessibilityLabel={t('library:beta.title')}
        onPress={() => setIsOpen(true)}
        style={styles.touchArea}
      >
        <Tag label={t('common:labels.beta')} color="textSecondary" icon={Info} />
      </PressableScale>
      <Sheet
        isOpen={isOpen}
        title={t('library:beta.title')}
        message={t('library:beta.explanation')}
        onClose={() => setIsOpen(false)}
      >
        <Button variant="secondary" label={t('common:actions.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
