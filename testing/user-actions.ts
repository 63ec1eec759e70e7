/// <reference types="jest" />
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Waits for the control with `role` and `name`, presses it, and lets the result render. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Waits until the element with `testId` has `text`. */
export async function expectText(testId: string, text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await pressControl(name, "radio");
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
  }
}
