import dayjs from 'dayjs';
import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES, type Widgets } from '../../services/widgets';
import { THEMES } from '../../theme/themes';
import { renderSwiftUiWidget } from './renderSwiftUiWidget';

const COLORS_BY_SCHEME = { light: THEMES.daylight.colors, dark: THEMES.midnight.colors };

export function createWidgetKitWidgets(): Widgets {
  const widgets = WIDGET_NAMES.map((name) => ({ name, widget: createWidget(name, renderSwiftUiWidget) }));
  return {
    async setTimeline(days) {
      for (const { name, widget } of widgets)
        widget.updateTimeline(
          days.map((day) => ({
            date: dayjs(day.date).toDate(),
            props: { content: day.widgets[name], colorsByScheme: COLORS_BY_SCHEME },
          })),
        );
    },
  };
}
