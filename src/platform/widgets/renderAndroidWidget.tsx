import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetNode } from '../../services/widgets';
import { THEMES, type ColorName, type Theme } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createIconSvg } from '../../theme/widgetIcons';

const MEDIUM_MIN_WIDTH_DP = 280;
const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

interface RenderContext {
  colors: Record<ColorName, HexColor>;
  /** The library draws detached views into a bitmap, so Android mirrors nothing by itself. */
  isRtl: boolean;
}

function renderRow(children: ReactElement[], style: FlexWidgetStyle, { isRtl }: RenderContext): ReactElement {
  const justifyContent = isRtl ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget style={{ flexDirection: 'row', width: 'match_parent', justifyContent, ...style }}>
      {isRtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}

function renderMeter(fraction: number, context: RenderContext): ReactElement {
  // The library reads a weight as an integer.
  const percent = Math.round(fraction * 100);
  const shape = { height: 4, borderRadius: 2 };
  const parts = [
    <FlexWidget
      key="done"
      style={{ ...shape, width: 0, flex: percent, backgroundColor: context.colors.accent }}
    />,
    <FlexWidget key="remaining" style={{ width: 0, flex: 100 - percent }} />,
  ];
  return renderRow(parts, { ...shape, backgroundColor: context.colors.border }, context);
}

function renderNode(node: WidgetNode, context: RenderContext): ReactElement {
  const { colors, isRtl } = context;
  const children = 'children' in node ? node.children.map((child) => renderNode(child, context)) : [];
  switch (node.type) {
    case 'row':
      return renderRow(children, { flexGap: node.gap, alignItems: ALIGNMENTS[node.align] }, context);
    case 'column': {
      const alignItems = ALIGNMENTS[isRtl && node.align === 'start' ? 'end' : node.align];
      return (
        <FlexWidget style={{ flexGap: node.gap, alignItems, ...(node.isFlexible && { width: 0, flex: 1 }) }}>
          {children}
        </FlexWidget>
      );
    }
    case 'spacer':
      return <FlexWidget style={{ flex: 1 }} />;
    case 'text':
      return (
        <TextWidget
          text={node.text}
          maxLines={node.maxLines}
          truncate="END"
          allowFontScaling={false}
          style={{ fontSize: node.size, fontWeight: node.isBold ? '700' : '500', color: colors[node.color] }}
        />
      );
    case 'icon':
      return (
        <SvgWidget
          svg={createIconSvg(node.name, colors[node.color])}
          style={{ width: node.size, height: node.size }}
        />
      );
    case 'capsule': {
      const { width, height } = node;
      return (
        <FlexWidget style={{ width, height, borderRadius: width / 2, backgroundColor: colors[node.color] }} />
      );
    }
    case 'meter':
      return renderMeter(node.fraction, context);
  }
}

export function renderAndroidWidget(
  content: WidgetContent,
  widthDp: number,
  isRtl: boolean,
): WidgetRepresentation {
  const nodes = widthDp >= MEDIUM_MIN_WIDTH_DP ? content.medium : content.small;

  function renderInTheme(theme: Theme): ReactElement {
    const colors = theme.colors as RenderContext['colors'];
    return (
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: content.url }}
        accessibilityLabel={content.accessibilityLabel}
        style={{
          width: 'match_parent',
          height: 'match_parent',
          alignItems: isRtl ? 'flex-end' : 'flex-start',
          padding: spacing.lg,
          borderRadius: radius.sheet,
          backgroundColor: colors.surface,
        }}
      >
        {nodes.map((node) => renderNode(node, { colors, isRtl }))}
      </FlexWidget>
    );
  }
  return { light: renderInTheme(THEMES.daylight), dark: renderInTheme(THEMES.midnight) };
}
