import type { ComponentType } from "react";

import type { InputByType } from "@/domain/accounts/calculation";
import type { SchemeType } from "@/domain/calculator-type";
import type { IsoDate } from "@/domain/calendar/dates";
import type { RateKey } from "@/domain/rates/scheme-rate";
import type { Figure } from "@/shared/format/figure";
import type { FormSchema } from "@/shared/forms/form-schema";

export interface DefaultsContext {
  readonly today: IsoDate;
  /** The preset rate, with the user's edit applied. */
  readonly getRate: (key: RateKey) => number;
  /** The unused part of a deduction cap, when the form is opened from "Invest more". */
  readonly yearlyAmount?: number;
}

export interface SchemeResultProps<Input, Result> {
  readonly input: Input;
  readonly result: Result;
}

/** The wording of one result, used by the hero and the shared summary. */
export interface SchemeDescription {
  /** The main inputs on one line: "₹10,000 a month · 12% · 15 years". */
  readonly subtitle: string;
  /** Above the headline figure, which comes from `summarizeScheme`: "Value in 15 years". */
  readonly headlineLabel: string;
  /** The end of the term, as a badge: "Maturity" and "9 Jan 2032". */
  readonly end: Figure;
  /** Two or three figures below the headline, starting with what was paid in and earned. */
  readonly stats: readonly Figure[];
  readonly inputs: readonly Figure[];
  /** Figures from `ResultSections` that the shared summary also needs. */
  readonly sharedFigures?: readonly Figure[];
}

export interface SchemeDefinition<Type extends SchemeType, Values, Result> {
  readonly type: Type;
  readonly formSchema: FormSchema<Values, InputByType[Type]>;
  readonly getDefaults: (context: DefaultsContext) => InputByType[Type];
  /** The inverse of `formSchema`. `today` fills dates that `input` leaves unset. */
  readonly formatValues: (input: InputByType[Type], today: IsoDate) => Values;
  readonly calculate: (input: InputByType[Type]) => Result;
  readonly describeResult: (input: InputByType[Type], result: Result) => SchemeDescription;
  readonly FormFields: ComponentType<Pick<DefaultsContext, "yearlyAmount">>;
  /** Everything between the hero and the disclaimer. */
  readonly ResultSections: ComponentType<SchemeResultProps<InputByType[Type], Result>>;
}
