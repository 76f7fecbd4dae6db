import { preventFigureBreaks } from "./line-breaks";

it.each([
  ["above ₹1.25 lakh a year", "above ₹1.25\u00A0lakh a year"],
  ["by 15 Mar 2027 or later", "by 15\u00A0Mar\u00A02027 or later"],
  ["in 3 equal parts", "in 3 equal parts"],
])("joins only the figures of %p", (sentence, expected) => {
  expect(preventFigureBreaks(sentence)).toBe(expected);
});
