import type { JSX } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { requireWidgetAlarmModule } from '../../../modules/widget-alarm';
import type { Widgets, WidgetTimeline } from '../../services/widgets';
import { AndroidWidgetView } from './android-widget-view';

const WIDGET_NAME = 'PrayerTimes';

/** Android has no timeline: this draws the first entry, and asks to be called again at the second. */
function renderTimeline([current, next]: WidgetTimeline): JSX.Element {
  if (next) requireWidgetAlarmModule().scheduleUpdate(WIDGET_NAME, next.startMs);
  return <AndroidWidgetView {...current.content} />;
}

export const androidWidgets: Widgets = {
  showTimeline: (timeline) =>
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderTimeline(timeline) }),
};

/** Answers the launcher while the app is closed. Call it at module scope. */
export function registerAndroidWidgetHandler(loadTimeline: () => Promise<WidgetTimeline>): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') renderWidget(renderTimeline(await loadTimeline()));
  });
}
