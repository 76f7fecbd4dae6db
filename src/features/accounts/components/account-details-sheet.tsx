import type { ReactElement } from "react";
import { z } from "zod";

import type { AccountFields } from "@/core/stores/account-writes";
import { useProfileStore } from "@/core/stores/profile-store";
import { ChoiceField } from "@/shared/forms/choice-field";
import { FormSheet } from "@/shared/forms/form-sheet";
import { nameSchema } from "@/shared/forms/name-schema";
import { TextField } from "@/shared/forms/text-field";

const accountFieldsSchema = z.object({
  name: nameSchema,
  profileId: z.string(),
  isPlan: z.boolean(),
});

const PLAN_OPTIONS = [
  { value: false, label: "I have this" },
  { value: true, label: "Only planning" },
];

interface AccountDetailsSheetProps {
  readonly title: string;
  readonly defaultFields: AccountFields;
  readonly onSubmit: (fields: AccountFields) => Promise<unknown>;
  readonly onClose: () => void;
}

export function AccountDetailsSheet({
  title,
  defaultFields,
  onSubmit,
  onClose,
}: AccountDetailsSheetProps): ReactElement {
  const { profiles } = useProfileStore();
  return (
    <FormSheet
      title={title}
      schema={accountFieldsSchema}
      defaultValues={defaultFields}
      submitLabel="Save"
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <TextField name="name" label="Account name" />
      <ChoiceField
        name="isPlan"
        label="Is this real or a plan?"
        hint="Plans stay out of your totals and your tax."
        options={PLAN_OPTIONS}
      />
      <ChoiceField
        name="profileId"
        label="Whose is it?"
        appearance="chips"
        options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
