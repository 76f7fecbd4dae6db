import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import { sharer } from "./sharer";

// jest-expo backs expo-file-system with the library's in-memory mock.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const SUMMARY = { fileName: "loan.txt", mimeType: "text/plain", content: "EMI ₹43,391" };

function readSharedFile() {
  const [uri] = Sharing.shareAsync.mock.lastCall;
  return Buffer.from(new File(uri).bytesSync()).toString("utf8");
}

beforeEach(() => {
  Sharing.shareAsync.mockReset();
});

it("shares a file in the cache directory with its MIME type", async () => {
  await sharer.shareFile({ fileName: "schedule.csv", mimeType: "text/csv", content: "a,b" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}schedule.csv`, {
    mimeType: "text/csv",
  });
});

it("writes the content as UTF-8 with a byte order mark", async () => {
  await sharer.shareFile(SUMMARY);

  expect(readSharedFile()).toBe("\uFEFFEMI ₹43,391");
});

it("overwrites an earlier file with the same name", async () => {
  await sharer.shareFile(SUMMARY);

  await sharer.shareFile({ ...SUMMARY, content: "EMI ₹9" });

  expect(readSharedFile()).toBe("\uFEFFEMI ₹9");
});

it("rejects without opening the share sheet when the write fails", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });

  await expect(sharer.shareFile(SUMMARY)).rejects.toThrow("No space left on device");
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

it("rejects when the share sheet cannot open", async () => {
  Sharing.shareAsync.mockRejectedValue(new Error("Failed to share the file"));

  await expect(sharer.shareFile(SUMMARY)).rejects.toThrow("Failed to share the file");
});
