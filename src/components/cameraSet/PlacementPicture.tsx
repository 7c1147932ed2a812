import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { PhonePlacement } from '../../domain/exercises/types';
import { applyOpacity, type ThemeColors } from '../../theme/themes';
import { AppText } from '../common/AppText';

const FLOOR_Y = 100;
const PHONE_X = 22;

/** The user as the camera should see them, in a 200 × 112 view box. */
const FIGURES = {
  portrait: {
    front: {
      head: [158, 18],
      torso: 'M158 35V56',
      limbs: 'M143 60L147 36L153 32H163L169 36L173 60M154 60L151 96M162 60L165 96',
    },
    side: {
      head: [160, 18],
      torso: 'M158 35V56',
      limbs: 'M159 34L167 50L182 47M157 60L155 79L150 96H155M159 60L164 78L163 96H169',
    },
  },
  landscape: {
    front: { head: [106, 60], torso: 'M122 69L146 79', limbs: 'M120 70L119 96M123 66L130 38M148 80L186 96' },
    side: { head: [104, 64], torso: 'M120 71L146 80', limbs: 'M119 72V96H113M148 81L185 92V96' },
  },
};

interface PlacementPictureProps {
  placement: PhonePlacement;
  colors: ThemeColors;
}

/** The phone, its field of view and the user. It fills its parent's width. */
export function PlacementPicture({ placement, colors }: PlacementPictureProps): ReactElement {
  const { t } = useTranslation();
  const { head, torso, limbs } = FIGURES[placement.orientation][placement.view];
  const isPortrait = placement.orientation === 'portrait';
  const isRaised = placement.framing === 'upper-body';
  const phone = isPortrait ? { width: 19, height: 34 } : { width: 34, height: 19 };
  const phoneY = (isRaised ? 64 : FLOOR_Y) - phone.height - 2;
  const lensY = phoneY + phone.height / 2;
  return (
    <View aria-hidden>
      <View style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 200 112"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={`M${PHONE_X} ${lensY}L${isPortrait ? '138 2H198' : '110 28H198'}V${isRaised ? 72 : FLOOR_Y}H110Z`}
            fill={applyOpacity(colors.accent, 0.16)}
          />
          <Path
            d={`M2 ${FLOOR_Y}H198M${PHONE_X} 105V111V108H158V105V111${isRaised ? 'M6 64H38M10 64V100M34 64V100' : ''}`}
            stroke={colors.textSecondary}
            strokeWidth={1.25}
          />
          <Rect
            {...phone}
            x={PHONE_X - phone.width / 2}
            y={phoneY}
            rx={4.5}
            fill={colors.background}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
          <Circle cx={PHONE_X} cy={lensY} r={2.5} fill={colors.accent} />
          <Circle cx={head[0]} cy={head[1]} r={7.5} fill={colors.textPrimary} />
          <Path d={torso} stroke={colors.textPrimary} strokeWidth={placement.view === 'front' ? 15 : 12} />
          <Path d={limbs} stroke={colors.textPrimary} strokeWidth={6.5} />
        </Svg>
      </View>
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={{ color: colors.textSecondary }}
      >
        {t('cameraSet:placement.distance')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 200 / 112 } });
