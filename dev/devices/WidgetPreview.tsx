import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WidgetContent, WidgetNode } from '../../src/services/widgets';
import { useTheme } from '../../src/theme/useTheme';
import { createIconSvg } from '../../src/theme/widgetIcons';
import { PreviewMeter } from './PreviewMeter';
import { PreviewText } from './PreviewText';

/** The widths on an iPhone that is 390 pt wide. */
const WIDTHS = { small: 158, medium: 338 };
const ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

function NodeView({ node }: { node: WidgetNode }): ReactElement {
  const { colors } = useTheme();
  switch (node.type) {
    case 'row':
    case 'column':
      return (
        <View
          style={[
            { gap: node.gap, alignItems: ALIGNMENTS[node.align] },
            node.type === 'row' ? styles.row : node.isFlexible && styles.fill,
          ]}
        >
          {node.children.map((child, index) => (
            <NodeView key={index} node={child} />
          ))}
        </View>
      );
    case 'spacer':
      return <View style={styles.fill} />;
    case 'text':
      return (
        <PreviewText
          size={node.size}
          color={colors[node.color]}
          isBold={node.isBold}
          numberOfLines={node.maxLines}
        >
          {node.text}
        </PreviewText>
      );
    case 'icon':
      return (
        <SvgXml xml={createIconSvg(node.name, colors[node.color])} width={node.size} height={node.size} />
      );
    case 'capsule': {
      const { width, height } = node;
      return <View style={{ width, height, borderRadius: width, backgroundColor: colors[node.color] }} />;
    }
    case 'meter':
      return <PreviewMeter fraction={node.fraction} colors={colors} />;
  }
}

/** Draws the same nodes that the platforms' widgets receive. */
export function WidgetPreview({
  content,
  size,
}: {
  content: WidgetContent;
  size: keyof typeof WIDTHS;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      accessibilityLabel={content.accessibilityLabel}
      style={[styles.widget, { width: WIDTHS[size], backgroundColor: colors.surface }]}
    >
      {content[size].map((node, index) => (
        <NodeView key={index} node={node} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { height: 158, maxWidth: '100%', padding: 16, borderRadius: 24, overflow: 'hidden' },
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  fill: { flex: 1 },
});
