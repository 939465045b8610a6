import { useEffect, useState } from "react";
import { View } from "react-native";

import type { Ad } from "@/lib/device/ads";
import { actions, useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Text } from "../Text";
import { whenUntouched } from "./touches";

/** An ad that takes longer would move a screen that is already in use. */
const PATIENCE_MS = 1500;

/** The ad to show. It comes and goes only while no finger is on the screen, since it moves the dock. */
export function useAd(): Ad | null {
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    let wasOnline: boolean | undefined;
    let callOff = () => {};
    const stopWatching = actions.shell.watchConnection((online) => {
      if (online === wasOnline) return;
      wasOnline = online;
      callOff();
      if (!online) return void (callOff = whenUntouched(() => setAd(null)));
      let isWanted = true;
      const timer = setTimeout(() => (isWanted = false), PATIENCE_MS);
      callOff = () => {
        isWanted = false;
        clearTimeout(timer);
      };
      actions.shell.requestAd().then(
        (found) => isWanted && (callOff = whenUntouched(() => setAd(found))),
        () => undefined,
      );
    });
    return () => {
      callOff();
      stopWatching();
    };
  }, []);

  return ad;
}

export function AdSlot({ ad, isCovered }: { ad: Ad; isCovered: boolean }) {
  const t = useT();
  const styles = useStyles();
  // Under an editor the ad is gone but its room is kept, so nothing jumps on the way back.
  return (
    <View style={[styles.room, { height: ad.height + gap.xs }]}>
      {!isCovered && (
        <View testID="ad-slot" role="complementary" aria-label={t("ad")} style={styles.placeholder}>
          <Text kind="caption" ink="quiet">
            {t("ad")}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  room: {
    alignItems: "center",
    paddingHorizontal: gap.l,
    paddingBottom: gap.xs,
    backgroundColor: palette.page,
  },
  placeholder: {
    flex: 1,
    width: "100%",
    maxWidth: 320,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.s,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.strongLine,
  },
}));
