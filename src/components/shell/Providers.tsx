import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";

import { LocaleContext, useLatestFormats } from "@/lib/store";
import { i18n } from "@/lib/store/language";
import { SchemeContext } from "@/theme";

import { IconFont } from "../Icon";
import { PlatformRoot } from "../platform/PlatformRoot";

/** Watches the language and colour scheme once. A subscription in every row would slow lists. */
export function Providers({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n });
  const formats = useLatestFormats();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <SchemeContext value={scheme}>
      <LocaleContext value={{ t, formats }}>
        <IconFont>
          <PlatformRoot>{children}</PlatformRoot>
        </IconFont>
      </LocaleContext>
    </SchemeContext>
  );
}
