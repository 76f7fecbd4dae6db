import { getProfileInitial } from "./profile-initial";

it.each([
  ["spouse", "S"],
  ["पिताजी", "प"],
  ["அம்மா", "அ"],
  ["“Nani”", "N"],
  ["👵 Dadi", "👵"],
  ["???", "?"],
])("takes the initial of %j as %j", (name, expectedInitial) => {
  expect(getProfileInitial(name)).toBe(expectedInitial);
});
