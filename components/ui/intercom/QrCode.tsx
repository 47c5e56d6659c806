import { useMemo } from "react";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";

const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in both themes, since not every scanner reads an inverted code. */
export function QrCode({ text, size }: { text: string; size: number }) {
  const xml = useMemo(() => renderSVG(text, { ecc: "M", border: QUIET_ZONE_MODULE_COUNT }), [text]);
  return <SvgXml xml={xml} width={size} height={size} />;
}
