import { createContext, useContext, useEffect, useRef, type RefObject } from "react";
import { Platform, type TextInput, type TextInputProps, type View } from "react-native";

/** Android opens no keyboard for an input whose sheet or screen has not gained window focus yet. */
const AUTO_FOCUS_DELAY_MS = 300;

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
  readonly scrollToField: (field: RegisteredField) => Promise<void>;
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
export function useFieldRegistration(autoFocus = false): FieldRegistration {
  const { registerField, focusNextField, scrollToField } = useFieldRegistry();
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<View>(null);
  useEffect(() => registerField({ inputRef, frameRef }), [registerField]);

  useEffect(() => {
    const timer = autoFocus
      ? setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return {
    inputRef,
    frameRef,
    handleFocus: () => void scrollToField({ inputRef, frameRef }),
    returnKeyProps: {
      // On an iOS number pad, returnKeyType would add a second toolbar below KeyboardToolbar.
      returnKeyType: Platform.select({ android: "next" }),
      submitBehavior: "submit",
      onSubmitEditing: () => void focusNextField(),
    },
  };
}
