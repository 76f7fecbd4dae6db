type UrlSwitch = "sample" | "textScale" | "notifications" | "mail";

/** A query parameter of the preview's address. docs/development.md lists them. */
export function getUrlSwitch(name: UrlSwitch): string | null {
  return new URLSearchParams(window.location.search).get(name);
}
