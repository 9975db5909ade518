import { createFakeServices } from '../dev/fakes';
import { createFakeDevice } from '../dev/fakes/core';

/** Dialogs answer with the `confirmationAnswer` option. Toasts, dialogs and errors become events. */
export function createTestServices(environment) {
  const { recordEvent, getOption, storage } = environment;
  const appStateListeners = new Set();
  const services = createFakeServices(environment, {
    device: createFakeDevice(environment, (listener) => {
      appStateListeners.add(listener);
      return () => appStateListeners.delete(listener);
    }),
    toaster: {
      showSuccess: (message) => recordEvent('toast', message),
      showError: (message) => recordEvent('toast', message),
    },
    dialogs: {
      async requestConfirmation(request) {
        recordEvent('confirmation', request);
        return getOption('confirmationAnswer', true);
      },
    },
    textFileStore: {
      readText: async (fileName) => storage.getItem(`file.${fileName}`),
      writeText: async (fileName, text) => storage.setItem(`file.${fileName}`, text),
      deleteFile: async (fileName) => storage.removeItem(`file.${fileName}`),
    },
    errorReporter: { reportError: (error) => recordEvent('error', error) },
  });
  const emitAppState = (state) => [...appStateListeners].forEach((listener) => listener(state));
  return { services, emitAppState };
}
