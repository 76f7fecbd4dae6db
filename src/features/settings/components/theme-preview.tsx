import type { ReactElement } from "react";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { darkColors, lightColors } from "@/shared/theme/colors";

import type { Appearance } from "../appearances";

const WIDTH = 90;
const HEIGHT = 140;
const LIST_ROWS = [
  { y: 62, tileColor: "primary" },
  { y: 88, tileColor: "chartGain" },
] as const;

export const PREVIEW_ASPECT_RATIO = WIDTH / HEIGHT;

/** A title, a hero, two list rows and the tab bar. */
function MiniatureScreen({ colors }: { readonly colors: typeof lightColors }): ReactElement {
  const surface = { fill: colors.surface, stroke: colors.border };
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={8} y={10} width={30} height={5} rx={2.5} fill={colors.text} />
      <Rect x={8} y={22} width={74} height={35} rx={7} fill={colors.hero} />
      <Rect x={15} y={31} width={22} height={3} rx={1.5} fill={colors.onHeroMuted} />
      <Rect x={15} y={40} width={44} height={8} rx={4} fill={colors.onHero} />
      {LIST_ROWS.map(({ y, tileColor }) => (
        <G key={y}>
          <Rect x={8} y={y} width={74} height={21} rx={5} {...surface} />
          <Rect x={13} y={y + 5} width={11} height={11} rx={3} fill={colors[tileColor]} />
          <Rect x={29} y={y + 9} width={40} height={3} rx={1.5} fill={colors.textMuted} />
        </G>
      ))}
      <Rect x={8} y={119} width={74} height={14} rx={7} {...surface} />
      <Rect x={12} y={122} width={16} height={8} rx={4} fill={colors.primary} />
    </>
  );
}

/** Fills its parent. `system` is light above the diagonal and dark below it. */
export function ThemePreview({ appearance }: { readonly appearance: Appearance }): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <MiniatureScreen colors={appearance === "dark" ? darkColors : lightColors} />
      {appearance === "system" && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Path d={`M${WIDTH} 0V${HEIGHT}H0Z`} />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <MiniatureScreen colors={darkColors} />
          </G>
        </>
      )}
    </Svg>
  );
}
