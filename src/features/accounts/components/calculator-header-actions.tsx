import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { useStackNavigation } from "@/core/navigation/routes";
import type { CalculatorType } from "@/domain/calculator-type";
import { IconButton } from "@/shared/components/icon-button";

import { AccountMenu } from "./account-menu";
import { useRouteAccount } from "../hooks/use-route-account";

export function CalculatorHeaderActions({ type }: { readonly type: CalculatorType }): ReactElement {
  const navigation = useStackNavigation();
  const account = useRouteAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label="Help"
        onPress={() => navigation.navigate("Guide", { type })}
      />
      {account && <IconButton icon="dots-vertical" label="Account options" onPress={openMenu} />}
      {account && isMenuOpen && (
        <AccountMenu account={account} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
