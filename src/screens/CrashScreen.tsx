import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/Button";
import { MessageFrame } from "@/components/Empty";
import { Providers } from "@/components/shell/Providers";
import { app, useT } from "@/lib/store";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const t = useT();
  useEffect(() => app.device.crashes.report("render", error), [error]);
  return (
    <Providers>
      <MessageFrame icon="leaf-outline" title={t("crash.title")} body={t("crash.body")}>
        <Button look="solid" label={t("common.tryAgain")} onPress={retry} />
      </MessageFrame>
    </Providers>
  );
}
