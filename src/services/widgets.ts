import type { ColorName } from '../theme/themes';

/** The names that plugins/withWidgets.js registers. */
export const WIDGET_NAMES = ['CaloriesWidget', 'WorkoutWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetIconName = 'flame' | 'play' | 'check' | 'moon';

/**
 * A layout that both SwiftUI and Android's views can draw. A row or a meter fills its parent's width. A
 * column inside a row wraps its content, unless `isFlexible` gives it an equal share of the free width.
 */
export type WidgetNode =
  | { type: 'row'; gap: number; align: 'start' | 'center' | 'end'; children: WidgetNode[] }
  | { type: 'column'; gap: number; align: 'start' | 'center'; isFlexible: boolean; children: WidgetNode[] }
  | { type: 'spacer' }
  | { type: 'text'; text: string; size: number; isBold: boolean; color: ColorName; maxLines: number }
  | { type: 'icon'; name: WidgetIconName; size: number; color: ColorName }
  | { type: 'capsule'; width: number; height: number; color: ColorName }
  | { type: 'meter'; fraction: number };

/** iOS stores this as a property list, so it holds neither null nor undefined. */
export interface WidgetContent {
  url: string;
  accessibilityLabel: string;
  /** The nodes of the square widget, from top to bottom. */
  small: WidgetNode[];
  /** The nodes of the wide widget. */
  medium: WidgetNode[];
}

export interface WidgetDay {
  date: string;
  widgets: Record<WidgetName, WidgetContent>;
}

export interface Widgets {
  /** `days` starts today. Each is shown from its midnight without the app, and the last one stays. */
  setTimeline(days: WidgetDay[]): Promise<void>;
}
