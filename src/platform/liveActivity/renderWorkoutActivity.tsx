import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WorkoutStatus } from '../../services/workoutStatus';
import type { ThemeColors } from '../../theme/themes';

/** Runs in the widget extension, where only its arguments and @expo/ui are in scope. */
export function renderWorkoutActivity(
  props: { status: WorkoutStatus; colors: ThemeColors },
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { status, colors } = props;
  const rest = environment.isStale ? undefined : status.rest;
  const restInterval = rest && { lower: new Date(rest.startsAtMs), upper: new Date(rest.endsAtMs) };
  const { title, subtitle } = rest ?? status;

  const renderIcon = (size: number): ReactElement => (
    <Image
      systemName={rest ? 'timer' : 'figure.strengthtraining.functional'}
      size={size}
      color={colors.accent}
    />
  );
  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const renderValue = (size: number): ReactElement => {
    const style = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(colors.accent),
      lineLimit(1),
    ];
    // Timer text takes all the width that it is offered.
    const timerStyle = style.concat(
      minimumScaleFactor(0.7),
      multilineTextAlignment('trailing'),
      frame({ width: size * 2.6 }),
    );
    return restInterval ? (
      <Text timerInterval={restInterval} countsDown modifiers={timerStyle} />
    ) : (
      <Text modifiers={style}>{status.count}</Text>
    );
  };

  const heading = (
    <VStack alignment="leading" spacing={2}>
      {renderText(title, 18, colors.textPrimary)}
      {renderText(subtitle, 14, colors.textSecondary)}
    </VStack>
  );
  const valueLabel = renderText(rest ? status.subtitle : status.countLabel, 12, colors.textSecondary);
  const meter = (restInterval !== undefined || status.progress !== undefined) && (
    <ProgressView
      value={status.progress}
      timerInterval={restInterval}
      modifiers={[progressViewStyle('linear'), labelsHidden(), tint(colors.accent)]}
    />
  );

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}>
        <HStack spacing={12}>
          {renderIcon(28)}
          {heading}
          <Spacer />
          <VStack alignment="trailing" spacing={0}>
            {renderValue(36)}
            {valueLabel}
          </VStack>
        </HStack>
        {meter}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.surface)]}>
        {heading}
        <Spacer />
        {renderValue(24)}
      </HStack>
    ),
    compactLeading: renderIcon(15),
    compactTrailing: renderValue(15),
    minimal: renderIcon(15),
    expandedLeading: <HStack modifiers={[padding({ leading: 8, top: 4 })]}>{renderIcon(26)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 8 })]}>{renderValue(30)}</HStack>,
    expandedBottom: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        <HStack alignment="bottom">
          {heading}
          <Spacer />
          {valueLabel}
        </HStack>
        {meter}
      </VStack>
    ),
  };
}
