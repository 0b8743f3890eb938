import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { ErrorBoundary } from "./ErrorBoundary";

const RENDER_ERROR = new Error("Render failed");

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  const onError = jest.fn();
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  await screen.findByText("Something went wrong");
  console.error.mockClear();
  return { onError, Child };
}

test("reports a render error", async () => {
  const { onError } = await renderFailingChild();

  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test("renders its children again on retry", async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
