import { useEffect, useId, type ReactElement } from "react";

import { GUTTER } from "@/shared/theme/metrics";

import { Icon } from "./icon";
import { LinkButton } from "./link-button";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { dismissToast, registerToastHost, useToastStore, type Toast } from "./toast-store";

const MAX_VISIBLE_TOASTS = 3;

function ToastRow({ toast }: { readonly toast: Toast }): ReactElement {
  const { id, message, isError, action } = toast;
  return (
    <Row
      gap="$3"
      minHeight={48}
      paddingHorizontal="$4"
      paddingVertical="$3"
      borderRadius="$card"
      backgroundColor="$toast"
      boxShadow="0 4px 16px $shadow"
    >
      {isError && <Icon name="alert-circle-outline" color="onToastDanger" />}
      <Text role="alert" color="$onHero" flex={1}>
        {message}
      </Text>
      {action && (
        <LinkButton
          {...action}
          color="onHeroAccent"
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

/** The distance from one edge of the parent. */
type ToastPosition = { readonly top: number } | { readonly bottom: number };

export function ToastHost(position: ToastPosition): ReactElement | null {
  const hostId = useId();
  const { toasts, hostIds } = useToastStore();
  useEffect(() => registerToastHost(hostId), [hostId]);

  if (toasts.length === 0 || hostIds.at(-1) !== hostId) {
    return null;
  }
  return (
    <Column position="absolute" left={GUTTER} right={GUTTER} gap="$2" {...position}>
      {toasts.slice(-MAX_VISIBLE_TOASTS).map((toast) => (
        <ToastRow key={toast.id} toast={toast} />
      ))}
    </Column>
  );
}
