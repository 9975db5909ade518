import type { WidgetServices } from '../../../src/services/widgets';
import type { FakeEnvironment } from '../environment';

export function createWidgetFakes({ recordEvent }: FakeEnvironment): WidgetServices {
  return { widgets: { showTimeline: async (timeline) => recordEvent('widgetTimeline', timeline) } };
}
