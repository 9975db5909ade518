import { advanceTime, fireEvent, screen } from './render-app';

/** Replaces the text of the field `label`, and waits for its validation. */
export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
