export interface WidgetPrayer {
  name: string;
  time: string;
  isNext: boolean;
}

/** Plain JSON in the user's language: the widgets format and calculate nothing. */
export interface WidgetContent {
  /** The next prayer, or a request to open the app when `prayers` is empty. */
  title: string;
  time: string;
  subtitle: string;
  prayers: WidgetPrayer[];
  isRightToLeft: boolean;
}

/** `content` is shown from `startMs` until the next entry starts. */
export interface WidgetEntry {
  startMs: number;
  content: WidgetContent;
}

export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export interface Widgets {
  showTimeline(timeline: WidgetTimeline): Promise<void>;
}

export interface WidgetServices {
  widgets: Widgets;
}
