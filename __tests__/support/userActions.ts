import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./launchApp";

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(tabName) {
  return pressElement(screen.getByLabelText(`${tabName} tab`));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
