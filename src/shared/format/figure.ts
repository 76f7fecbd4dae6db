/** A labelled value, formatted for display. */
export interface Figure {
  readonly label: string;
  readonly value: string;
}
