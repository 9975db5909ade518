/** What the fakes run on: localStorage in the preview, memory in the screen tests. */
export interface FakeEnvironment {
  /** The simulated phone's persistent storage. */
  storage: {
    getItem(key: string): string | null;
    setItem(key: string, value: string): void;
    removeItem(key: string): void;
  };
  /** Reads a setting of the simulated phone, such as `locationPermission`. */
  getOption<Value>(name: string, defaultValue: Value): Value;
  setOption(name: string, value: unknown): void;
  /** Records a call that has no visible effect here, such as a vibration, for tests to read. */
  recordEvent(name: string, payload?: unknown): void;
  /** The server's address, and the fetch function that reaches it. */
  apiUrl: string;
  fetch: typeof fetch;
}

export interface RecordedEvent {
  name: string;
  payload?: unknown;
}
