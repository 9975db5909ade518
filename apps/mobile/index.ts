import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createAdapters } from './src/adapters';
import { registerBackgroundTask } from './src/adapters/alerts/background-task';
import { NativeRoot } from './src/adapters/native-root';
import { AppRoot } from './src/app-root';
import { rescheduleAlertsInBackground } from './src/tasks/reschedule-alerts';

void preventAutoHideAsync();

const services = createAdapters();

registerBackgroundTask(() => rescheduleAlertsInBackground(services), services.errorReporter);

registerRootComponent(() => createElement(NativeRoot, null, createElement(AppRoot, { services })));
