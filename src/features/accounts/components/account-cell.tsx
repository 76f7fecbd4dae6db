import type { ReactElement } from "react";

import { Column } from "@/shared/components/stack";
import { BORDER_WIDTH } from "@/shared/theme/metrics";

import { deleteAccountWithUndo } from "../delete-with-undo";
import type { AccountItem } from "../saved-list";
import { AccountRow } from "./account-row";
import { SwipeToDelete } from "./swipe-to-delete";

interface AccountCellProps {
  readonly item: AccountItem;
  readonly isSwipedOpen: boolean;
  /** Receives `null` when the row closes. */
  readonly onSwipe: (accountId: string | null) => void;
  readonly onOpenMenu: (accountId: string) => void;
}

/** One row of a group's card. A virtualised list has no element per group, so each cell draws its edges. */
export function AccountCell({
  item: { account, isFirstInGroup, isLastInGroup },
  isSwipedOpen,
  onSwipe,
  onOpenMenu,
}: AccountCellProps): ReactElement {
  const topRadius = isFirstInGroup ? "$card" : 0;
  const bottomRadius = isLastInGroup ? "$card" : 0;

  function deleteAccount(): void {
    onSwipe(null);
    deleteAccountWithUndo(account);
  }

  return (
    <Column
      overflow="hidden"
      borderColor="$border"
      borderWidth={BORDER_WIDTH}
      borderTopWidth={isFirstInGroup ? BORDER_WIDTH : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {/* The key resets the swipe when the list recycles this cell for another account. */}
      <SwipeToDelete
        key={account.id}
        gestureId={account.id}
        isOpen={isSwipedOpen}
        onOpenChange={(isOpen) => onSwipe(isOpen ? account.id : null)}
        onDelete={deleteAccount}
        renderRow={(isDisplaced) => (
          <AccountRow
            account={account}
            isDisabled={isDisplaced}
            onOpenMenu={() => onOpenMenu(account.id)}
            onDelete={deleteAccount}
          />
        )}
      />
    </Column>
  );
}
