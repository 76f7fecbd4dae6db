import { useMemo, useRef, type RefObject } from "react";
import { Keyboard, type ScrollView, type ScrollViewProps, type View } from "react-native";

import { SPACE, TOUCH_TARGET } from "@/shared/theme/metrics";

import type { FieldRegistry, RegisteredField } from "./field-registry";

const MARGIN_ABOVE_FIELD = SPACE[4];
/** Keeps the next field, or a link below this one, in view. */
const MARGIN_BELOW_FIELD = TOUCH_TARGET + SPACE[3];

/** A vertical range in the coordinates of the scrolled content. */
interface Span {
  readonly top: number;
  readonly height: number;
}

interface FormScrolling {
  readonly registry: FieldRegistry;
  readonly scrollRef: RefObject<ScrollView | null>;
  readonly contentRef: RefObject<View | null>;
  readonly scrollHandlers: Pick<ScrollViewProps, "onLayout" | "onScroll">;
}

/** The scroll offset nearest to `viewport.top` at which `field` is visible. */
function calculateScrollOffset(field: Span, viewport: Span): number {
  const minOffset = field.top + field.height + MARGIN_BELOW_FIELD - viewport.height;
  const maxOffset = field.top - MARGIN_ABOVE_FIELD;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.top)));
}

function measureField({ frameRef }: RegisteredField, content: View): Promise<Span> {
  return new Promise((resolve) => {
    frameRef.current?.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, height }),
    );
  });
}

function isFieldFocused({ inputRef }: RegisteredField): boolean {
  return inputRef.current?.isFocused() ?? false;
}

/** Fields mount out of order when sections expand, so their order comes from their positions. */
async function sortFields(
  fields: readonly RegisteredField[],
  content: View,
): Promise<RegisteredField[]> {
  const measuredFields = await Promise.all(
    fields.map(async (field) => ({ field, span: await measureField(field, content) })),
  );
  return measuredFields
    .sort((first, second) => first.span.top - second.span.top)
    .map(({ field }) => field);
}

/** Keeps the focused field visible as the keyboard shrinks the viewport, and moves focus on Next. */
export function useFormScrolling(): FormScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const fieldsRef = useRef(new Set<RegisteredField>());
  const labelsRef = useRef(new Map<string, string>());

  const registry = useMemo<FieldRegistry>(
    () => ({
      registerField: (field) => {
        fieldsRef.current.add(field);
        return () => void fieldsRef.current.delete(field);
      },
      registerLabel: (name, label) => void labelsRef.current.set(name, label),
      getFieldLabel: (name) => labelsRef.current.get(name),
      scrollToField: async (field) => {
        if (contentRef.current) {
          const span = await measureField(field, contentRef.current);
          scrollRef.current?.scrollTo({ y: calculateScrollOffset(span, viewportRef.current) });
        }
      },
      focusNextField: async () => {
        const fields = [...fieldsRef.current];
        const focusedField = fields.find(isFieldFocused);
        if (!focusedField || !contentRef.current) {
          return;
        }
        const sortedFields = await sortFields(fields, contentRef.current);
        const nextField = sortedFields.at(sortedFields.indexOf(focusedField) + 1);
        if (nextField) {
          nextField.inputRef.current?.focus();
        } else {
          Keyboard.dismiss();
        }
      },
    }),
    [],
  );

  return {
    registry,
    scrollRef,
    contentRef,
    scrollHandlers: {
      onLayout: (event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        const focusedField = [...fieldsRef.current].find(isFieldFocused);
        if (focusedField) {
          void registry.scrollToField(focusedField);
        }
      },
      onScroll: (event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
