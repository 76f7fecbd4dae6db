import { screen } from "@testing-library/react-native";

import { readRecords } from "@/core/storage/read-records";
import { saveSetting } from "@/core/stores/settings-store";
import { buildCalculation } from "@test/household/calculations";
import { renderApp } from "@test/render-app";
import { openAccount } from "@test/storage/saved-accounts";
import { storeAccount, storeProfile } from "@test/stored-data";
import { openTab, pressButton } from "@test/user-actions";

import { DAUGHTER } from "./daughter";
import { FATHER } from "./father";
import { ME } from "./me";
import { SPOUSE } from "./spouse";
import { storeSampleFamily } from "./store-sample-family";

const NOW = new Date("2027-01-09T10:00");

it.each(["2027-01-09", "2027-04-01", "2032-02-29"])(
  "stores 16 readable accounts on %s",
  async (date) => {
    await storeSampleFamily(new Date(`${date}T10:00`));

    expect((await readRecords()).records.accounts).toHaveLength(16);
  },
);

it("reuses the profile of the first launch", async () => {
  await storeProfile();

  await storeSampleFamily(NOW);

  const { profiles } = (await readRecords()).records;
  expect(profiles.map(({ name }) => name)).toEqual(["Me", "Spouse", "Father", "Daughter"]);
});

it("writes nothing when an account is stored", async () => {
  const account = await storeAccount(buildCalculation("FD"));

  await storeSampleFamily(NOW);

  expect((await readRecords()).records).toMatchObject({ profiles: [], accounts: [account] });
});

it.each([ME, SPOUSE, FATHER, DAUGHTER])(
  "stores inputs for $name that pass their forms",
  async (member) => {
    await storeSampleFamily(NOW);
    const { profiles } = (await readRecords()).records;
    await saveSetting("activeProfileId", profiles.find(({ name }) => name === member.name).id);
    const user = await renderApp();
    await openTab(user, "Saved");

    for (const { name } of member.listAccounts("2027-01-09")) {
      await openAccount(user, name);
      expect(screen.getByRole("button", { name: "Calculate" })).toBeEnabled();
      await pressButton(user, "Back");
    }
  },
);
