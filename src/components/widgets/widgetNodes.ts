import type { WidgetIconName, WidgetNode } from '../../services/widgets';
import type { ColorName } from '../../theme/themes';

type NodeOptions<Type> = Partial<Omit<Extract<WidgetNode, { type: Type }>, 'type'>>;

export const SPACER: WidgetNode = { type: 'spacer' };

export function createRow(children: WidgetNode[], options?: NodeOptions<'row'>): WidgetNode {
  return { type: 'row', gap: 4, align: 'center', children, ...options };
}

export function createColumn(children: WidgetNode[], options?: NodeOptions<'column'>): WidgetNode {
  return { type: 'column', gap: 2, align: 'start', isFlexible: true, children, ...options };
}

export function createCaption(text: string, options?: NodeOptions<'text'>): WidgetNode {
  return { type: 'text', text, size: 12, isBold: false, color: 'textSecondary', maxLines: 1, ...options };
}

export function createHeading(text: string, size: number, options?: NodeOptions<'text'>): WidgetNode {
  return createCaption(text, { size, isBold: true, color: 'textPrimary', ...options });
}

export function createIcon(name: WidgetIconName, color: ColorName): WidgetNode {
  return { type: 'icon', name, size: 13, color };
}
