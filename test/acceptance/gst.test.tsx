import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";
import { pressButton, replaceText, selectOption } from "@test/user-actions";

it("acceptance 7: removing 18% from 1,180 leaves 1,000, with CGST and SGST of 90 each", async () => {
  const user = await renderApp();
  await pressButton(user, "GST");

  await replaceText(user, "Amount", "1,180");
  await selectOption(user, "18%");
  await selectOption(user, "Remove GST");

  expect(screen.root).toHaveTextContent(/Net amount₹1,000\.00/);
  expect(screen.root).toHaveTextContent(/Total GST₹180\.00/);
  expect(screen.root).toHaveTextContent(/CGST at 9%₹90\.00/);
  expect(screen.root).toHaveTextContent(/SGST at 9%₹90\.00/);
});
