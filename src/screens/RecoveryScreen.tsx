import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { MessageFrame } from "@/components/Empty";
import { DeleteAllRow, ImportRow, SaveRawRow } from "@/components/settings/DataControls";
import { useSurfaces } from "@/components/surfaces";
import { useT } from "@/lib/store";
import { backupActions } from "@/lib/store/backup-actions";

export function RecoveryScreen({ cause }: { cause: "unreadable" | "newer" | "inAnotherTab" }) {
  const t = useT();
  const surfaces = useSurfaces();
  const words = { title: t(`recovery.${cause}.title`), body: t(`recovery.${cause}.body`) };
  if (cause === "inAnotherTab") return <MessageFrame icon="browsers-outline" {...words} />;

  return (
    <MessageFrame icon="file-tray-full-outline" {...words}>
      <Button look="solid" label={t("common.tryAgain")} onPress={backupActions().loadAgain} />
      <View style={[surfaces.card, styles.ways]}>
        <SaveRawRow />
        {cause === "unreadable" && (
          <>
            <ImportRow />
            <DeleteAllRow title={t("recovery.startOver")} />
          </>
        )}
      </View>
    </MessageFrame>
  );
}

const styles = StyleSheet.create({ ways: { alignSelf: "stretch" } });
