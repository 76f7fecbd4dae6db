import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
  type SetStateAction,
} from "react";
import { Keyboard, Modal } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/shared/theme/metrics";

import { ToastHost } from "./toast-host";

/** The close handlers of a group's open sheets, bottom first. */
type SheetStack = readonly RefObject<() => void>[];

export const SheetStackContext = createContext<
  [SheetStack, Dispatch<SetStateAction<SheetStack>>] | null
>(null);

function SheetModal({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [stack, setStack] = useState<SheetStack>([]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label="Dialog"
      onRequestClose={() => stack.at(-1)?.current()}
    >
      <SheetStackContext value={[stack, setStack]}>{children}</SheetStackContext>
      <ToastHost top={insets.top + SPACE[2]} />
    </Modal>
  );
}

/**
 * Gives sheets that replace or cover each other one native modal, because iOS cannot present or
 * dismiss two modals at once. Mount it only while one of them is open.
 */
export function SheetGroup({ children }: PropsWithChildren): ReactNode {
  const isInsideGroup = useContext(SheetStackContext) !== null;
  return isInsideGroup ? children : <SheetModal>{children}</SheetModal>;
}

/** Routes Android back to `onClose` while the sheet is on top. Returns whether another covers it. */
export function useSheetStackEntry(onClose: () => void): boolean {
  const stackState = useContext(SheetStackContext);
  if (!stackState) {
    throw new Error("useSheetStackEntry requires an enclosing <SheetGroup>");
  }
  const [stack, setStack] = stackState;
  const closeRef = useRef(onClose);

  useEffect(() => {
    closeRef.current = onClose;
  });
  useLayoutEffect(() => {
    setStack((entries) => [...entries, closeRef]);
    return () => setStack((entries) => entries.filter((entry) => entry !== closeRef));
  }, [setStack]);

  return stack.slice(0, -1).some((entry) => entry === closeRef);
}
