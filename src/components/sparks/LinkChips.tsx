import type { Spark } from "@/lib/rules/records";
import { wholeText } from "@/lib/rules/spark-words";
import { actions } from "@/lib/store";

import { Chip } from "../Chip";
import { useReadersAfterPaint } from "./readers";

const ICONS = { web: "open-outline", mail: "mail-outline", phone: "call-outline" } as const;
const MOST_SHOWN = 34;

function shortened(label: string) {
  const plain = [...label.replace(/^https?:\/\/(www\.)?/i, "")];
  return plain.slice(0, MOST_SHOWN).join("") + (plain.length > MOST_SHOWN ? "…" : "");
}

export const LinkChips = ({ spark }: { spark: Spark }) =>
  useReadersAfterPaint()
    ?.linksIn(wholeText(spark))
    .map((link) => (
      <Chip
        key={link.href}
        role="link"
        icon={ICONS[link.kind]}
        label={shortened(link.label)}
        onPress={() => actions.links.open(link)}
      />
    ));
