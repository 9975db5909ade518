import type { FakeEnvironment, RecordedEvent } from '../fakes/environment';

declare global {
  interface Window {
    recordedEvents: RecordedEvent[];
  }
}

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

/** An option named `timeZone` is the JSON under the localStorage key `option.timeZone`. */
export function createBrowserEnvironment(): FakeEnvironment {
  window.recordedEvents = [];

  function getOption<Value>(name: string, defaultValue: Value): Value {
    const json = localStorage.getItem(`option.${name}`);
    return json === null ? defaultValue : (JSON.parse(json) as Value);
  }

  return {
    storage: localStorage,
    getOption,
    setOption: (name, value) => localStorage.setItem(`option.${name}`, JSON.stringify(value)),
    recordEvent: (name, payload) => window.recordedEvents.push({ name, payload }),
    apiUrl: getOption('apiUrl', process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL),
    fetch: (input, init) => fetch(input, init),
  };
}
