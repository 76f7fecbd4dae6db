import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { renderThemed } from "@test/render-themed";
import { pressButton } from "@test/user-actions";

import { ErrorBoundary } from "./error-boundary";

const Child = jest.fn();

function renderThrowingChild() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  Child.mockImplementation(() => {
    throw new Error("render failure");
  });
  return renderThemed(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
}

it("shows the failure screen when a child throws", async () => {
  await renderThrowingChild();

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

it("renders its children again after Back to Home", async () => {
  const user = await renderThrowingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton(user, "Back to Home");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
