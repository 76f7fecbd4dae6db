import type { ReactElement } from "react";

import type { StackScreenProps } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import { usePresetRates } from "@/core/stores/rate-store";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { Card } from "@/shared/components/card";
import { Deferred } from "@/shared/components/deferred";
import { Disclaimer } from "@/shared/components/disclaimer";
import { Screen } from "@/shared/components/screen";

import { CalculatorButton } from "../components/calculator-button";
import { ExampleCard } from "../components/example-card";
import { GuideIntroduction } from "../components/guide-introduction";
import { LimitsCard } from "../components/limits-card";
import { MethodCard } from "../components/method-card";
import { TaxNotesCard } from "../components/tax-notes-card";
import { ValueRows } from "../components/value-rows";
import { buildGuide } from "../guides/build-guide";
import { GuideVideo } from "../video/guide-video";

export function GuideScreen({ route }: StackScreenProps<"Guide">): ReactElement {
  const { type } = route.params;
  const guide = buildGuide(type, useToday(), usePresetRates());
  return (
    <Screen
      title={CALCULATORS[type].name}
      subtitle="Guide"
      footer={<CalculatorButton type={type} />}
    >
      <GuideIntroduction type={type} guide={guide} />
      <GuideVideo type={type} />
      <MethodCard steps={guide.steps} formula={guide.formula} />
      <Deferred>
        {guide.rateTables?.map(({ title, rows }) => (
          <Card key={title} title={title}>
            <ValueRows rows={rows} />
          </Card>
        ))}
        <ExampleCard {...guide.example} />
        <LimitsCard limits={guide.limits} />
        <TaxNotesCard taxNotes={guide.taxNotes} />
        <Disclaimer />
      </Deferred>
    </Screen>
  );
}
