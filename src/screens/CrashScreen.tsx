import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/Button";
import { MessageFrame } from "@/components/Empty";
import { Providers } from "@/components/shell/Providers";
import { actions, useT } from "@/lib/store";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const t = useT();
  useEffect(() => actions.shell.reportCrash(error), [error]);
  return (
    <Providers>
      <MessageFrame icon="leaf-outline" title={t("crash.title")} body={t("crash.body")}>
        <Button look="solid" label={t("common.tryAgain")} onPress={retry} />
      </MessageFrame>
    </Providers>
  );
}
