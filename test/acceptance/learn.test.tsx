import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";
import { openTab, pressButton, replaceText } from "@test/user-actions";

async function renderLearnOffline() {
  const services = createFakeServices({ isOnline: false });
  const user = await renderApp(services);
  await openTab(user, "Learn");
  return { user, services };
}

it("acceptance 11: offline, Learn shows its notice and a calculator still works", async () => {
  const { user } = await renderLearnOffline();
  expect(screen.getByText("Videos need internet")).toBeOnTheScreen();

  await pressButton(user, /^NSC/);
  await pressButton(user, "Open the calculator");
  await replaceText(user, "Deposit", "200000");
  await pressButton(user, "Calculate");

  expect(screen.getAllByText("₹2,89,807")[0]).toBeOnTheScreen();
});

it("removes the notice when the connection returns", async () => {
  const { services } = await renderLearnOffline();

  await act(async () => services.connectivity.setOnline(true));

  expect(screen.queryByText("Videos need internet")).toBeNull();
});
