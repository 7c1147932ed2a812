import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExerciseId } from '../../domain/exercises/catalogue';
import type { VideoLayer } from '../../domain/setVideo/composition';
import { formatNumber } from '../../i18n/format';
import { formatCountLabel } from '../../i18n/formatWorkout';
import { getScoreColorName } from '../../theme/scoreColor';
import { radius, spacing } from '../../theme/tokens';
import { CameraText } from '../cameraSet/CameraText';
import { CAMERA_COLORS } from '../cameraSet/cameraTheme';
import { Logo } from '../common/Logo';

/** A layer has a fixed size in the video, whatever the system's text size. */
const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1, adjustsFontSizeToFit: true };

/** Draws one layer at its size on the canvas. The preview shows this view, and the export captures it. */
export function VideoLayerView({
  layer,
  exerciseId,
}: {
  layer: VideoLayer;
  exerciseId: ExerciseId;
}): ReactElement {
  const { t } = useTranslation();
  const { content, bounds } = layer;
  const panelStyle = [styles.panel, { width: bounds.width, height: bounds.height }];

  if (content.kind === 'title')
    return (
      <View style={[panelStyle, styles.titlePanel]}>
        <CameraText {...FIXED_TEXT} variant="title" style={styles.title}>
          {t(`catalogue:exercises.${exerciseId}.name`)}
        </CameraText>
        <Logo size={22} colors={CAMERA_COLORS} />
        <CameraText {...FIXED_TEXT} variant="label" weight="semibold">
          {t('common:appName')}
        </CameraText>
      </View>
    );

  const isScore = content.kind === 'score';
  return (
    <View style={panelStyle}>
      <CameraText
        {...FIXED_TEXT}
        variant="display"
        color={isScore ? getScoreColorName(content.value) : 'textPrimary'}
        isNumeric
        style={styles.value}
      >
        {formatNumber(content.value)}
      </CameraText>
      <CameraText {...FIXED_TEXT} weight="semibold" color="textSecondary">
        {isScore ? t('common:labels.formScore') : formatCountLabel(exerciseId)}
      </CameraText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: CAMERA_COLORS.border,
    backgroundColor: CAMERA_COLORS.panel,
  },
  titlePanel: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  value: { marginVertical: -spacing.xs },
});
