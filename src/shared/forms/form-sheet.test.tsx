import { fireEventAsync, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { z } from "zod";

import { renderThemed } from "@test/render-themed";
import { replaceText } from "@test/user-actions";

import { FormSheet } from "./form-sheet";
import { nameSchema } from "./name-schema";
import { TextField } from "./text-field";

function renderNameSheet(onClose) {
  return renderThemed(
    <FormSheet
      title="Rename"
      schema={z.object({ name: nameSchema })}
      defaultValues={{ name: "Flat" }}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
    </FormSheet>,
  );
}

async function pressAndroidBack() {
  await fireEventAsync(screen.UNSAFE_getByType(Modal), "requestClose");
}

async function renderDiscardPrompt() {
  const user = await renderNameSheet(jest.fn());
  await replaceText(user, "Name", "House");
  await pressAndroidBack();
}

it("closes on Android back when nothing was edited", async () => {
  const onClose = jest.fn();
  await renderNameSheet(onClose);

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("asks before discarding edits, inside the same native modal", async () => {
  await renderDiscardPrompt();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it("returns to the edits on Android back from the prompt", async () => {
  await renderDiscardPrompt();

  await pressAndroidBack();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("House");
});
