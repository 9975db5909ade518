/** A stack frame of Hermes or V8. */
const STACK_FRAME = /^\s+at .*(:\d+\)?|\(native\))$/;

/** Keeps an error's type and stack frames. Its message can hold a URL, a position or typed text. */
export function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
