import { useState, type ReactElement } from "react";
import { z } from "zod";

import { useProfileStore } from "@/core/stores/profile-store";
import type { Account } from "@/domain/accounts/account";
import { ProfileRow } from "@/features/profiles";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Sheet } from "@/shared/components/sheet";
import { SheetGroup } from "@/shared/components/sheet-group";
import { FormSheet } from "@/shared/forms/form-sheet";
import { nameSchema } from "@/shared/forms/name-schema";
import { TextField } from "@/shared/forms/text-field";

import { useAccountActions } from "../hooks/use-account-actions";

const renameFormSchema = z.object({ name: nameSchema });

interface AccountMenuProps {
  readonly account: Account;
  readonly onClose: () => void;
}

function MenuSheets({ account, onClose }: AccountMenuProps): ReactElement {
  const { profiles } = useProfileStore();
  const otherProfiles = profiles.filter(({ id }) => id !== account.profileId);
  const actions = useAccountActions(account, onClose);
  const [step, setStep] = useState<"menu" | "rename" | "move">("menu");

  if (step === "rename") {
    return (
      <FormSheet
        title="Rename account"
        schema={renameFormSchema}
        defaultValues={{ name: account.name }}
        submitLabel="Rename"
        onSubmit={({ name }) => actions.renameAccount(name)}
        onClose={onClose}
      >
        <TextField name="name" label="Account name" autoFocus />
      </FormSheet>
    );
  }
  if (step === "move") {
    return (
      <Sheet title={`Move “${account.name}” to`} onClose={onClose}>
        <ListCard>
          {otherProfiles.map((profile) => (
            <ProfileRow
              key={profile.id}
              profile={profile}
              trailing={null}
              onPress={() => actions.moveAccount(profile)}
            />
          ))}
        </ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet title={account.name} onClose={onClose}>
      <ListCard>
        <ListRow
          title="Rename"
          leading={<IconTile icon="pencil-outline" />}
          onPress={() => setStep("rename")}
        />
        <ListRow
          title="Duplicate"
          leading={<IconTile icon="content-copy" />}
          trailing={null}
          onPress={actions.copyAccount}
        />
        {otherProfiles.length > 0 && (
          <ListRow
            title="Move to another profile"
            leading={<IconTile icon="account-arrow-right-outline" />}
            onPress={() => setStep("move")}
          />
        )}
        <ListRow
          title={account.isPlan ? "Mark as one I have" : "Mark as a plan"}
          subtitle={
            account.isPlan ? "Count it in totals and tax" : "Leave it out of totals and tax"
          }
          leading={
            <IconTile icon={account.isPlan ? "check-circle-outline" : "lightbulb-outline"} />
          }
          trailing={null}
          onPress={actions.togglePlan}
        />
        <ListRow
          title="Delete"
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          trailing={null}
          onPress={actions.deleteAccount}
        />
      </ListCard>
    </Sheet>
  );
}

/** A saved account's actions, and the sheets that Rename and Move lead to. */
export function AccountMenu(props: AccountMenuProps): ReactElement {
  return (
    <SheetGroup>
      <MenuSheets {...props} />
    </SheetGroup>
  );
}
