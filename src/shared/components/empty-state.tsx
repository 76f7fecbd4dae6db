import type { ReactElement } from "react";

import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import type { Action } from "./notice";
import { Column } from "./stack";
import { Text } from "./text";

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$5"
      paddingHorizontal="$4"
      paddingVertical="$8"
    >
      <Column padding="$6" borderRadius="$pill" backgroundColor="$primarySubtle">
        <Icon name={icon} color="primary" size={48} />
      </Column>
      <Column gap="$2" maxWidth="100%">
        <Text variant="subtitle" role="heading" aria-level={2} textAlign="center">
          {title}
        </Text>
        <Text color="$textMuted" textAlign="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
