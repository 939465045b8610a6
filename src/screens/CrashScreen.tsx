import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/Button";
import { MessageFrame } from "@/components/Empty";
import { Providers } from "@/components/shell/Providers";
import { actions, useT } from "@/lib/store";

function Crashed({ retry }: Pick<ErrorBoundaryProps, "retry">) {
  const t = useT();
  return (
    <MessageFrame icon="leaf-outline" title={t("crash.title")} body={t("crash.body")}>
      <Button look="solid" label={t("common.tryAgain")} onPress={retry} />
    </MessageFrame>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => actions.shell.reportCrash(error), [error]);
  return (
    <Providers>
      <Crashed retry={retry} />
    </Providers>
  );
}
