import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { z } from "zod";

import { renderThemed } from "@test/render-themed";
import { focusField, pressButton, replaceText } from "@test/user-actions";

import { CollapsibleSection } from "./collapsible-section";
import { amountOrZeroSchema } from "./field-schemas";
import { FormBody } from "./form-body";
import { LiveFormProvider } from "./live-form-provider";
import { NumberField } from "./number-field";

const schema = z.object({ amount: amountOrZeroSchema });

const amountField = (
  <NumberField
    name="amount"
    label="Amount"
    unit="rupees"
    slider={{ min: 0, max: 1e6, step: 50_000 }}
  />
);

function AmountForm({ amount = "", children = amountField }) {
  return (
    <LiveFormProvider schema={schema} defaultValues={{ amount }}>
      <FormBody>{children}</FormBody>
    </LiveFormProvider>
  );
}

it("keeps the text as typed while focused", async () => {
  const user = await renderThemed(<AmountForm />);

  await user.type(await focusField("Amount"), "5000000", { skipBlur: true });

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("5000000");
});

it("shows the singular unit for the value 1", async () => {
  await renderThemed(
    <AmountForm amount="1">
      <NumberField name="amount" label="Term" unit="years" />
    </AmountForm>,
  );

  expect(screen.getByText("year", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("groups the digits on blur", async () => {
  const user = await renderThemed(<AmountForm />);

  await replaceText(user, "Amount", "50L");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("50,00,000");
});

it("shows the amount in words", async () => {
  await renderThemed(<AmountForm amount="5000000" />);

  expect(screen.getByText("50 lakh")).toBeOnTheScreen();
});

it("keeps invalid text after blur", async () => {
  const user = await renderThemed(<AmountForm />);

  await replaceText(user, "Amount", "1e5");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1e5");
});

it("shows the error of an invalid default value on mount", async () => {
  await renderThemed(<AmountForm amount="-500" />);

  expect(screen.getByRole("alert")).toHaveTextContent("Remove the minus sign");
});

it("sets the text from the slider's step index", async () => {
  await renderThemed(<AmountForm />);

  await fireEventAsync(screen.getByLabelText("Amount slider"), "valueChange", 3);

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1,50,000");
});

it("shows a collapsed field's error on its section's row", async () => {
  await renderThemed(
    <AmountForm amount="-500">
      <CollapsibleSection title="More" summary="Optional" icon="plus" fieldNames={["amount"]}>
        {amountField}
      </CollapsibleSection>
    </AmountForm>,
  );

  expect(screen.getByRole("button", { expanded: false })).toHaveTextContent(
    /Remove the minus sign/,
  );
});

it("dismisses the keyboard with Done", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  const user = await renderThemed(<AmountForm />);
  act(() =>
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", {}),
  );

  await pressButton(user, "Done");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
