import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createAdapters } from './src/adapters';
import { registerBackgroundTask } from './src/adapters/alerts/background-task';
import { NativeRoot } from './src/adapters/native-root';
import { registerAndroidWidgetHandler } from './src/adapters/widgets/android-widgets';
import { AppRoot } from './src/app-root';
import { openStoreReader } from './src/store';
import { refreshInBackground } from './src/tasks/refresh-in-background';
import { buildWidgetTimeline } from './src/tasks/update-widgets';

void preventAutoHideAsync();

const services = createAdapters();

registerBackgroundTask(() => refreshInBackground(services), services.errorReporter);
registerAndroidWidgetHandler(async () =>
  buildWidgetTimeline({ services, store: await openStoreReader(services) }),
);

registerRootComponent(() => createElement(NativeRoot, null, createElement(AppRoot, { services })));
