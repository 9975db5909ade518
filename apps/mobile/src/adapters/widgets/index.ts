import type { BaseServices } from '../../services/services';
import type { WidgetServices } from '../../services/widgets';
import { androidWidgets } from './android-widgets';
import type * as IosWidget from './ios-widget';

export function createWidgetAdapters({ device }: BaseServices): WidgetServices {
  if (device.platform === 'android') return { widgets: androidWidgets };
  return {
    widgets: {
      async showTimeline(timeline) {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- it loads SwiftUI views, which Android lacks
        const { prayerTimesWidget } = require('./ios-widget') as typeof IosWidget;
        prayerTimesWidget.updateTimeline(
          timeline.map(({ startMs, content }) => ({ date: new Date(startMs), props: content })),
        );
      },
    },
  };
}
