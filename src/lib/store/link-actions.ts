import type { Link } from "../rules/in-words";
import type { Device } from "./device";
import { t } from "./language";
import type { Toasts } from "./toasts";

/** Ways to take a spark's words to another app. */
export const linkActions = (device: Device, toasts: Toasts) => ({
  open: ({ href, label }: Link) =>
    device
      .openUrl(href)
      .catch(() => toasts.show({ title: t("sparks.notOpened"), detail: label, isError: true })),

  async copy(text: string) {
    const isCopied = await device.copyText(text).catch(() => false);
    toasts.show({ title: t(isCopied ? "sparks.copied" : "sparks.notCopied"), isError: !isCopied });
  },
});
