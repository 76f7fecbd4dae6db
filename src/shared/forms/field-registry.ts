import { createContext, useContext, useEffect, useRef, type RefObject } from "react";
import { Platform, type TextInput, type TextInputProps, type View } from "react-native";

export interface RegisteredField {
  readonly inputRef: RefObject<TextInput | null>;
  /** The input with its label and error. */
  readonly frameRef: RefObject<View | null>;
}

export interface FieldRegistry {
  /** Returns the function that unregisters the field. */
  readonly registerField: (field: RegisteredField) => () => void;
  readonly registerLabel: (name: string, label: string) => void;
  readonly getFieldLabel: (name: string) => string | undefined;
  readonly scrollToFocusedField: () => Promise<void>;
  /** Dismisses the keyboard after the last field. */
  readonly focusNextField: () => Promise<void>;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

export function useFieldRegistry(): FieldRegistry {
  const registry = useContext(FieldRegistryContext);
  if (!registry) {
    throw new Error("useFieldRegistry requires an enclosing <Screen> or <Sheet>");
  }
  return registry;
}

interface FieldRegistration extends RegisteredField {
  readonly returnKeyProps: TextInputProps;
  readonly handleFocus: () => void;
}

/** Adds a text input to the enclosing form's Next order and keyboard scrolling. */
export function useFieldRegistration(): FieldRegistration {
  const { registerField, focusNextField, scrollToFocusedField } = useFieldRegistry();
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<View>(null);
  useEffect(() => registerField({ inputRef, frameRef }), [registerField]);

  return {
    inputRef,
    frameRef,
    handleFocus: () => void scrollToFocusedField(),
    returnKeyProps: {
      // On an iOS number pad, returnKeyType would add a second toolbar below KeyboardToolbar.
      returnKeyType: Platform.select({ android: "next" }),
      submitBehavior: "submit",
      onSubmitEditing: () => void focusNextField(),
    },
  };
}
