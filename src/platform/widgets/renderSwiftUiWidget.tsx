import { Capsule, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent, WidgetNode } from '../../services/widgets';
import type { ThemeColors } from '../../theme/themes';

/** WidgetKit renders its loading state without props. */
interface SwiftUiWidgetProps {
  content?: WidgetContent;
  colorsByScheme?: Record<'light' | 'dark', ThemeColors>;
}

/** Runs in the widget extension, where only its arguments and @expo/ui are in scope. */
export function renderSwiftUiWidget(props: SwiftUiWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { content, colorsByScheme } = props;
  if (!content || !colorsByScheme)
    return <Image systemName="flame.fill" modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = colorsByScheme[environment.colorScheme ?? 'dark'];
  const symbolNames = {
    flame: 'flame.fill',
    play: 'play.fill',
    check: 'checkmark',
    moon: 'moon.fill',
  } as const;
  const rowAlignments = { start: 'top', center: 'center', end: 'bottom' } as const;

  const renderNode = (node: WidgetNode, index: number): ReactElement => {
    switch (node.type) {
      case 'row':
        return (
          <HStack key={index} spacing={node.gap} alignment={rowAlignments[node.align]}>
            {node.children.map(renderNode)}
          </HStack>
        );
      case 'column':
        return (
          <VStack
            key={index}
            spacing={node.gap}
            alignment={node.align === 'start' ? 'leading' : 'center'}
            modifiers={node.isFlexible ? [frame({ maxWidth: Infinity, alignment: 'leading' })] : []}
          >
            {node.children.map(renderNode)}
          </VStack>
        );
      case 'spacer':
        return <Spacer key={index} minLength={0} />;
      case 'text':
        return (
          <Text
            key={index}
            modifiers={[
              font({ size: node.size, weight: node.isBold ? 'bold' : 'medium' }),
              foregroundStyle(colors[node.color]),
              lineLimit(node.maxLines),
              minimumScaleFactor(0.7),
            ]}
          >
            {node.text}
          </Text>
        );
      case 'icon':
        return (
          <Image
            key={index}
            systemName={symbolNames[node.name]}
            size={node.size}
            color={colors[node.color]}
          />
        );
      case 'capsule':
        return (
          <Capsule
            key={index}
            modifiers={[
              foregroundStyle(colors[node.color]),
              frame({ width: node.width, height: node.height }),
            ]}
          />
        );
      case 'meter':
        return (
          <ProgressView
            key={index}
            value={node.fraction}
            modifiers={[progressViewStyle('linear'), tint(colors.accent)]}
          />
        );
    }
  };

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        // iOS 16 adds no margins of its own.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.surface, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
        widgetURL(content.url),
      ]}
    >
      {(environment.widgetFamily === 'systemSmall' ? content.small : content.medium).map(renderNode)}
    </VStack>
  );
}
