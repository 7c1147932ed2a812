import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../common/ListGroup';
import { AppIconPicker } from './AppIconPicker';
import { BackgroundPicker } from './BackgroundPicker';
import { ThemePicker } from './ThemePicker';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings:appearance.title')}>
      <ThemePicker />
      <BackgroundPicker />
      <AppIconPicker />
    </ListGroup>
  );
}
