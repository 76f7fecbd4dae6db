import { act, renderHook } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { useFormScrolling } from "./use-form-scrolling";

function renderScrolling() {
  const scrolling = renderHook(useFormScrolling).result.current;
  scrolling.scrollRef.current = { scrollTo: jest.fn() };
  scrolling.contentRef.current = {};
  return scrolling;
}

async function resizeViewport({ scrollHandlers }, height) {
  await act(async () => scrollHandlers.onLayout({ nativeEvent: { layout: { height } } }));
}

/** Registers a field that is 44 high, and returns its input. */
function addField({ registry }, { top, isFocused = false }) {
  const input = { isFocused: () => isFocused, focus: jest.fn() };
  const frame = { measureLayout: (_content, onMeasure) => onMeasure(0, top, 100, 44) };
  registry.registerField({
    inputRef: { current: input },
    frameRef: { current: frame },
  });
  return input;
}

it("scrolls a focused field out from under the keyboard", async () => {
  const scrolling = renderScrolling();
  addField(scrolling, { top: 500, isFocused: true });

  await resizeViewport(scrolling, 300);

  expect(scrolling.scrollRef.current.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

it("keeps the scroll offset when the focused field is visible", async () => {
  const scrolling = renderScrolling();
  scrolling.scrollHandlers.onScroll({ nativeEvent: { contentOffset: { y: 400 } } });
  addField(scrolling, { top: 500, isFocused: true });

  await resizeViewport(scrolling, 300);

  expect(scrolling.scrollRef.current.scrollTo).toHaveBeenCalledWith({ y: 400 });
});

it("focuses the next field by position, not by mount order", async () => {
  const scrolling = renderScrolling();
  addField(scrolling, { top: 0, isFocused: true });
  addField(scrolling, { top: 200 });
  const middleInput = addField(scrolling, { top: 100 });

  await scrolling.registry.focusNextField();

  expect(middleInput.focus).toHaveBeenCalledTimes(1);
});

it("dismisses the keyboard after the last field", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  const scrolling = renderScrolling();
  addField(scrolling, { top: 0, isFocused: true });

  await scrolling.registry.focusNextField();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
