import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import i18next from 'i18next';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { getLocalDate } from '../../domain/dates';
import { widgetAlarmModule } from '../../../modules/widget-alarm';
import {
  WIDGET_NAMES,
  type WidgetContent,
  type WidgetDay,
  type WidgetName,
  type Widgets,
} from '../../services/widgets';
import { renderAndroidWidget } from './renderAndroidWidget';

const STORAGE_KEY = 'widgetTimeline';

/** Shown until the app's first launch. */
const INITIAL_CONTENT: WidgetContent = {
  url: 'formcue://',
  accessibilityLabel: 'Formcue',
  small: [{ type: 'icon', name: 'play', size: 32, color: 'accent' }],
  medium: [{ type: 'icon', name: 'play', size: 32, color: 'accent' }],
};

interface StoredTimeline {
  days: WidgetDay[];
  isRtl: boolean;
}

function renderCurrentDay(
  { days, isRtl }: StoredTimeline,
  { widgetName, width }: WidgetInfo,
): WidgetRepresentation {
  const today = getLocalDate(Date.now());
  const day = days.find(({ date }) => date >= today) ?? days.at(-1);
  return renderAndroidWidget(day?.widgets[widgetName as WidgetName] ?? INITIAL_CONTENT, width, isRtl);
}

/** Android runs this without the app's UI, so neither the stores nor the translations are loaded. */
async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return;
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  renderWidget(renderCurrentDay(json ? JSON.parse(json) : { days: [], isRtl: false }, widgetInfo));
  await widgetAlarmModule.scheduleUpdate(dayjs().add(1, 'day').startOf('day').valueOf());
}

/** Call while the bundle loads, because Android can start the process for a widget task alone. */
export function createAndroidWidgets(): Widgets {
  registerWidgetTaskHandler(handleWidgetTask);
  return {
    async setTimeline(days) {
      const timeline: StoredTimeline = { days, isRtl: i18next.dir() === 'rtl' };
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
      await Promise.all(
        WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderCurrentDay(timeline, widgetInfo),
          }),
        ),
      );
    },
  };
}
