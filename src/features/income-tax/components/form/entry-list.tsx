import { useState, type ReactElement, type ReactNode } from "react";
import { useFieldArray, useFormContext, useWatch, type FieldValues } from "react-hook-form";

import { Icon } from "@/shared/components/icon";
import { IconButton } from "@/shared/components/icon-button";
import { LinkButton } from "@/shared/components/link-button";
import { Column, Divider, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useFirstError } from "@/shared/forms/form-errors";

interface EntryHeaderProps<Entry> {
  readonly path: string;
  readonly title: string;
  readonly isExpanded: boolean;
  readonly describeEntry: (entry: Entry) => string;
  readonly onToggle: () => void;
  readonly onRemove: () => void;
}

function EntryHeader<Entry>({
  path,
  title,
  isExpanded,
  describeEntry,
  onToggle,
  onRemove,
}: EntryHeaderProps<Entry>): ReactElement {
  // A removed entry's value is undefined for one render before its row unmounts.
  const entry: Entry | undefined = useWatch({ name: path });
  const error = useFirstError([path]);
  return (
    <Row marginVertical={-4} marginRight={-10}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={{ flex: 1 }}>
        <Row gap="$2" paddingRight="$1">
          <Column flex={1}>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="$textMuted">
              {entry && describeEntry(entry)}
            </Text>
            {error && !isExpanded && (
              <Text variant="small" color="$danger" role="alert">
                {error.message}
              </Text>
            )}
          </Column>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={22} />
        </Row>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${title.toLowerCase()}`}
        onPress={onRemove}
      />
    </Row>
  );
}

interface EntryListProps<Entry> {
  /** The path of the array in the enclosing form. */
  readonly name: string;
  /** Numbered in each header: "Period" gives "Period 2". */
  readonly entryTitle: string;
  readonly addLabel: string;
  /** A sole entry has no header, so it cannot be collapsed or removed. */
  readonly isRequired?: boolean;
  /** Returns the whole array, with the new entry last. */
  readonly appendEntry: (entries: readonly Entry[]) => Entry[];
  readonly describeEntry: (entry: Entry) => string;
  readonly renderFields: (entryPath: string) => ReactNode;
}

/** An editable array. One entry is expanded at a time, which keeps the field labels unique. */
export function EntryList<Entry extends FieldValues>({
  name,
  entryTitle,
  addLabel,
  isRequired,
  appendEntry,
  describeEntry,
  renderFields,
}: EntryListProps<Entry>): ReactElement {
  const { getValues } = useFormContext();
  const { fields, replace, remove } = useFieldArray({ name });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const hasHeaders = !isRequired || fields.length > 1;

  function addEntry(): void {
    replace(appendEntry(getValues(name)));
    setExpandedIndex(fields.length);
  }

  function removeEntry(index: number): void {
    remove(index);
    setExpandedIndex(null);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="$3">
          {hasHeaders && (
            <EntryHeader
              path={`${name}.${index}`}
              title={`${entryTitle} ${index + 1}`}
              isExpanded={index === expandedIndex}
              describeEntry={describeEntry}
              onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onRemove={() => removeEntry(index)}
            />
          )}
          {(!hasHeaders || index === expandedIndex) && renderFields(`${name}.${index}`)}
          <Divider />
        </Column>
      ))}
      <Row>
        <LinkButton label={addLabel} icon="plus" onPress={addEntry} />
      </Row>
    </>
  );
}
