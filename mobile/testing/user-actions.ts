import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits until the button is on screen and enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses the control that holds `text`, such as a card, a row or a tab. */
export async function pressText(text: string | RegExp) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
