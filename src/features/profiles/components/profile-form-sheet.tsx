import type { ReactElement } from "react";
import { z } from "zod";

import { useProfileStore } from "@/core/stores/profile-store";
import type { ProfileFields } from "@/core/stores/profile-writes";
import type { Profile } from "@/domain/accounts/profile";
import { ageBandSchema } from "@/domain/age-band";
import { AGE_BAND_OPTIONS } from "@/shared/format/age-band";
import { ChoiceField } from "@/shared/forms/choice-field";
import type { FormSchema } from "@/shared/forms/form-schema";
import { FormSheet } from "@/shared/forms/form-sheet";
import { nameSchema } from "@/shared/forms/name-schema";
import { TextField } from "@/shared/forms/text-field";

/** Names are unique, because the Save sheet tells profiles apart by name alone. */
function createProfileFormSchema(
  otherProfiles: readonly Profile[],
): FormSchema<ProfileFields, ProfileFields> {
  const usedNames = otherProfiles.map(({ name }) => name.toLowerCase());
  return z.object({
    name: nameSchema.refine(
      (name) => !usedNames.includes(name.toLowerCase()),
      "Another profile has this name",
    ),
    ageBand: ageBandSchema,
  });
}

interface ProfileFormSheetProps {
  /** Omitted for a new profile. */
  readonly profile?: Profile;
  readonly onSubmit: (fields: ProfileFields) => Promise<unknown>;
  readonly onClose: () => void;
}

export function ProfileFormSheet({ profile, ...sheetProps }: ProfileFormSheetProps): ReactElement {
  const { profiles } = useProfileStore();
  return (
    <FormSheet
      title={profile ? "Edit profile" : "New profile"}
      schema={createProfileFormSchema(profiles.filter(({ id }) => id !== profile?.id))}
      defaultValues={{ name: profile?.name ?? "", ageBand: profile?.ageBand ?? "<60" }}
      submitLabel="Save"
      {...sheetProps}
    >
      <TextField name="name" label="Name" autoFocus={!profile} />
      <ChoiceField
        name="ageBand"
        label="Age"
        hint="New tax calculations start with this age."
        options={AGE_BAND_OPTIONS}
      />
    </FormSheet>
  );
}
