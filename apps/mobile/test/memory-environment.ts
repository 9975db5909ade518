/** A `FakeEnvironment` in memory. Its `fetch` fails, as on a phone that is offline. */
export function createMemoryEnvironment(options = {}) {
  const items = new Map();
  const optionValues = { ...options };
  const events = [];
  return {
    items,
    events,
    storage: {
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => void items.set(key, value),
      removeItem: (key) => void items.delete(key),
    },
    getOption: (name, defaultValue) => (name in optionValues ? optionValues[name] : defaultValue),
    setOption: (name, value) => void (optionValues[name] = value),
    recordEvent: (name, payload) => void events.push({ name, payload }),
    apiUrl: 'https://api.example.test',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  };
}
