import type { ConfirmationRequest } from '../../src/services';
import { createFakeDevice, type HostServices } from '../fakes/core';
import type { FakeEnvironment } from '../fakes/environment';
import { textFileStore } from './text-file-store';

const TOAST_DURATION_MS = 3000;

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(
    Object.assign(document.createElement(tag), { dir: 'auto' }, properties),
  );
}

function showToast(message: string): void {
  const toast = appendElement(document.body, 'div', {
    className: 'toast',
    role: 'status',
    textContent: message,
  });
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog = appendElement(document.body, 'dialog', { role: 'alertdialog' });
    const close = (isConfirmed: boolean): void => {
      dialog.remove();
      resolve(isConfirmed);
    };
    appendElement(dialog, 'h2', { textContent: request.title });
    appendElement(dialog, 'p', { textContent: request.message ?? '' });
    appendElement(dialog, 'button', {
      textContent: request.cancelLabel,
      onclick: () => close(false),
    });
    appendElement(dialog, 'button', {
      textContent: request.confirmLabel,
      onclick: () => close(true),
    });
    dialog.oncancel = () => close(false);
    dialog.showModal();
  });
}

export function createBrowserHostServices(environment: FakeEnvironment): HostServices {
  return {
    device: createFakeDevice(environment, (listener) => {
      const handleChange = (): void => listener(document.hidden ? 'background' : 'foreground');
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    }),
    toaster: { showSuccess: showToast, showError: showToast },
    textFileStore,
    dialogs: { requestConfirmation },
    errorReporter: {
      reportError(error) {
        environment.recordEvent('error', String(error));
        console.warn(error);
      },
    },
  };
}
