import { get, useFormState } from "react-hook-form";

interface FormError {
  /** The field's path: "prepayments.0.amount". */
  readonly name: string;
  readonly message: string;
}

function listErrors(node: unknown, name: string): FormError[] {
  if (typeof node !== "object" || node === null) {
    return [];
  }
  if ("message" in node && typeof node.message === "string") {
    return [{ name, message: node.message }];
  }
  return Object.entries(node).flatMap(([key, child]) => listErrors(child, `${name}.${key}`));
}

/** The first error at or below any of `names`; in the whole form when `names` is omitted. */
export function useFirstError(names?: readonly string[]): FormError | undefined {
  const { errors } = useFormState();
  return (names ?? Object.keys(errors))
    .flatMap((name) => listErrors(get(errors, name), name))
    .at(0);
}
