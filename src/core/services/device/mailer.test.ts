import * as Linking from "expo-linking";

import { createMailer } from "./mailer";

jest.mock("expo-linking", () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const DRAFT = { subject: "Feedback", body: "Hello" };
const mailer = createMailer("owner@example.com");

beforeEach(() => {
  Linking.canOpenURL.mockReset().mockResolvedValue(true);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

it("resolves to true when a mail app opens", async () => {
  expect(await mailer.openDraft(DRAFT)).toBe(true);
});

it("percent-encodes the subject and the body", async () => {
  await mailer.openDraft({ subject: "Q&A?", body: "₹ 5% +#&cc=x" });

  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:owner@example.com?subject=Q%26A%3F&body=%E2%82%B9%205%25%20%2B%23%26cc%3Dx",
  );
});

it("encodes each line break as CRLF", async () => {
  await mailer.openDraft({ subject: "Hi", body: "a\nb\r\nc" });

  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:owner@example.com?subject=Hi&body=a%0D%0Ab%0D%0Ac",
  );
});

it("resolves to false when no app handles mailto URLs", async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await mailer.openDraft(DRAFT)).toBe(false);
});

it("resolves to false when openURL rejects", async () => {
  Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));

  expect(await mailer.openDraft(DRAFT)).toBe(false);
});

it("opens nothing when feedbackAddress is null", async () => {
  expect(await createMailer(null).openDraft(DRAFT)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
