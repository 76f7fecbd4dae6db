import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";

import { FormBody } from "@/shared/forms/form-body";

import { useFooterLayoutHandler } from "./footer-height-store";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

export interface ScreenProps extends ScreenHeaderProps {
  /** Laid out in a row that stays above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A screen pushed on the stack: a header with Back, scrolling content and an optional footer. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const handleFooterLayout = useFooterLayoutHandler();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenHeader {...headerProps} />
      <FormBody footer={footer} onFooterLayout={handleFooterLayout}>
        {children}
      </FormBody>
    </KeyboardAvoidingView>
  );
}
