import { Platform } from 'react-native';
import type { WidgetServices } from '../../services/widgets';
import { androidWidgets } from './android-widgets';
import type * as IosWidget from './ios-widget';

export function createWidgetAdapters(): WidgetServices {
  // The bundler drops this branch, and SwiftUI with it, from the Android bundle.
  if (Platform.OS === 'ios') {
    return {
      widgets: {
        async showTimeline(timeline) {
          // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would bundle it on Android
          const { prayerTimesWidget } = require('./ios-widget') as typeof IosWidget;
          prayerTimesWidget.updateTimeline(
            timeline.map(({ startMs, content }) => ({ date: new Date(startMs), props: content })),
          );
        },
      },
    };
  }
  return { widgets: androidWidgets };
}
