import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { FittedText } from "@/shared/components/fitted-text";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Touchable } from "@/shared/components/touchable";
import { SPACE } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

const BUTTON_WIDTH = 76;
const ACTIVATION_DISTANCE = 12;
/** A swipe across this fraction of the row deletes without a tap on the button. */
const FULL_SWIPE_FRACTION = 0.65;
const SNAP_DURATION_MS = 160;

function DeleteButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  return (
    <Row position="absolute" inset={0} justifyContent="flex-end" backgroundColor="$danger">
      <Touchable
        aria-label="Delete"
        onPress={onPress}
        style={{ width: BUTTON_WIDTH, height: "100%", alignItems: "center" }}
      >
        <Icon name="trash-can-outline" color="onPrimary" size={22} />
        <FittedText
          size="caption"
          weight="semibold"
          color="onPrimary"
          maxWidth={BUTTON_WIDTH - SPACE[4]}
        >
          Delete
        </FittedText>
      </Touchable>
    </Row>
  );
}

interface SwipeToDeleteProps {
  readonly gestureId: string;
  /** Whether the Delete button is revealed. */
  readonly isOpen: boolean;
  readonly onOpenChange: (isOpen: boolean) => void;
  readonly onDelete: () => void;
  /** The row must be opaque, and ignore presses while `isDisplaced`. */
  readonly renderRow: (isDisplaced: boolean) => ReactNode;
}

export function SwipeToDelete({
  gestureId,
  isOpen,
  onOpenChange,
  onDelete,
  renderRow,
}: SwipeToDeleteProps): ReactElement {
  const { contentWidth } = useLayout();
  const restOffset = isOpen ? -BUTTON_WIDTH : 0;
  const [translateX] = useState(() => new Animated.Value(restOffset));
  const [phase, setPhase] = useState<"closed" | "dragging" | "released">(
    isOpen ? "released" : "closed",
  );
  const isDisplaced = phase !== "closed";

  useEffect(() => {
    if (phase !== "released") {
      return;
    }
    const snap = Animated.timing(translateX, {
      toValue: restOffset,
      duration: SNAP_DURATION_MS,
      useNativeDriver: false,
    });
    snap.start(({ finished }) => {
      if (finished && restOffset === 0) {
        setPhase("closed");
      }
    });
    return () => snap.stop();
  }, [phase, restOffset, translateX]);

  const pan = Gesture.Pan()
    .withTestId(gestureId)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setPhase("dragging"))
    .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, restOffset + translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      const revealedWidth = -(restOffset + translationX);
      const isFullSwipe = isCompleted && revealedWidth > contentWidth * FULL_SWIPE_FRACTION;
      setPhase("released");
      if (isFullSwipe) {
        onDelete();
      } else {
        onOpenChange(revealedWidth > BUTTON_WIDTH / 2);
      }
    });

  return (
    <Column position="relative">
      {isDisplaced && <DeleteButton onPress={onDelete} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          {renderRow(isDisplaced)}
          {isDisplaced && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => onOpenChange(false)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </Column>
  );
}
