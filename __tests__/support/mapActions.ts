import { runInNewContext } from "node:vm";

import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./launchApp";
import { pressControl } from "./userActions";

export async function sendPageMessage(message) {
  fireEvent(screen.getByLabelText("Map view"), "message", JSON.stringify(message));
  await advanceTime();
}

/** Selects the Map tab of the current screen, and reports that its page has loaded. */
export async function showMap() {
  await pressControl("tab", "Map");
  await sendPageMessage({ type: "ready" });
}

/** Returns the commands of `type` that the page has received, in order. */
export function listPageCommands(type) {
  const commands = [];
  const injectedCode = screen.getByLabelText("Map view").props.accessibilityValue.text;
  runInNewContext(injectedCode, { window: { runMapCommand: (command) => commands.push(command) } });
  return commands.filter((command) => command.type === type);
}

export function getLastPageCommand(type) {
  return listPageCommands(type).at(-1);
}
