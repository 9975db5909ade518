import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '../src/features/shell';
import { createPhone, openEnvironmentStore } from './scenario';
import { createTestServices } from './test-services';

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

const ROW_HEIGHT = 200;

export { act, fireEvent, screen };

/** Runs the timers of the next `durationMs`, and the promises and renders that they cause. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

/** LegendList renders its rows after a layout event, and accepts presses once it has measured them. */
export async function layOutList(testId) {
  const fireLayout = (element, height) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  const list = await screen.findByTestId(testId);
  fireLayout(list, 700);
  await advanceTime(100);

  const isRow = (node) => typeof node.type === 'string' && node.props.onLayout && node !== list;
  for (const row of list.findAll(isRow)) fireLayout(row, ROW_HEIGHT);
  await advanceTime(100);
}

/**
 * Renders the whole app at `path`, on fake timers. `scenario` is that of `createPhone`, plus
 * `fetch` to answer API requests and `services` to replace single services.
 */
export async function renderApp(path = '/', scenario = {}) {
  const { environment, now } = await createPhone(scenario);
  if (scenario.fetch) environment.fetch = scenario.fetch;
  jest.useFakeTimers({ now });

  const { services: fakeServices, emitAppState } = createTestServices(environment);
  const services = { ...fakeServices, ...scenario.services };
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const { getPathname } = renderRouter('./src/app', { initialUrl: path, wrapper });
  await advanceTime(0);

  return {
    services,
    environment,
    getPathname,
    getEvents: (name) =>
      environment.events.filter((event) => event.name === name).map((event) => event.payload),
    /** Opens what is on disk, as the next start of the app would. */
    reopenStore: () => openEnvironmentStore(environment),
    async setAppState(state) {
      act(() => emitAppState(state));
      await advanceTime(0);
    },
  };
}
