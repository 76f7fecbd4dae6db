import type { ReactElement, ReactNode } from "react";

import { Notice } from "@/shared/components/notice";

/** One line on a scheme's tax treatment. */
export function TaxNote({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Notice tone="accent" icon="scale-balance" title="Tax">
      {children}
    </Notice>
  );
}
