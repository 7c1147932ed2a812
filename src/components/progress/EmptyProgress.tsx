import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { clampValue } from '../../domain/math';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { CoverArtwork } from '../programs/CoverArtwork';

const ARTWORK = {
  overview: { exerciseId: 'lunge', color: 'accent' },
  records: { exerciseId: 'shoulder-press', color: 'proAccent' },
  history: { exerciseId: 'high-knees', color: 'success' },
} as const;
const MIN_ARTWORK_SIZE = 112;
const MAX_ARTWORK_SIZE = 320;
/** The part of the window's height that the header, the text, the buttons and the tab bar need. */
const RESERVED_HEIGHT = 640;

export function EmptyProgress({ segment }: { segment: keyof typeof ARTWORK }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const artworkSize = clampValue(height - RESERVED_HEIGHT, MIN_ARTWORK_SIZE, MAX_ARTWORK_SIZE);
  return (
    <StatusMessage
      artwork={<CoverArtwork {...ARTWORK[segment]} size={artworkSize} />}
      title={t(`progress:${segment}.emptyTitle`)}
      message={t(`progress:${segment}.emptyMessage`)}
    >
      <Button
        label={t('progress:overview.browseExercises')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Exercises' })}
      />
      <Button
        label={t('common:actions.logManually')}
        variant="secondary"
        onPress={() => navigation.navigate('ManualLog')}
      />
    </StatusMessage>
  );
}
