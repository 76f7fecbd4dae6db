import type { ReactElement } from "react";

import { calculationSchema, type InputByType } from "@/domain/accounts/calculation";
import { summarizeAccount } from "@/domain/accounts/summarize-account";
import type { SchemeType } from "@/domain/calculator-type";
import { CalculatorResultScreen } from "@/features/accounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { formatHeadline } from "@/shared/catalogue/headline";
import { Badge } from "@/shared/components/badge";
import { Hero } from "@/shared/components/hero";

import type { SchemeDefinition } from "../scheme-definition";

interface SchemeResultScreenProps<Type extends SchemeType, Values, Result> {
  readonly definition: SchemeDefinition<Type, Values, Result>;
  readonly input: InputByType[Type];
}

export function SchemeResultScreen<Type extends SchemeType, Values, Result>({
  definition,
  input,
}: SchemeResultScreenProps<Type, Values, Result>): ReactElement {
  const { type, calculate, describeResult, ResultSections } = definition;
  const { name } = CALCULATORS[type];
  const calculation = calculationSchema.parse({ type, input });
  const result = calculate(input);
  const {
    subtitle,
    headlineLabel,
    end,
    stats,
    inputs,
    sharedFigures = [],
  } = describeResult(input, result);
  const headline = { ...formatHeadline(summarizeAccount(calculation)), label: headlineLabel };
  const figures = [headline, ...stats, end, ...sharedFigures];

  return (
    <CalculatorResultScreen
      calculation={calculation}
      description={{ title: name, subtitle, suggestedName: name, inputs, figures }}
      hero={
        <Hero
          {...headline}
          stats={stats}
          trailing={<Badge tone="hero" label={`${end.label} ${end.value}`} />}
        />
      }
    >
      <ResultSections input={input} result={result} />
    </CalculatorResultScreen>
  );
}
