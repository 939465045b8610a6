import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { actions, draftIn, useHasDraft, useT } from "@/lib/store";

import { Confirm } from "../Confirm";
import { useBrowserBack } from "../platform/browser-back";

const BY_THE_USER = ["GO_BACK", "POP"];

/** Going back with unsaved changes asks first. A link closes the screen with its changes kept. */
export function LeaveGuard({ place }: { place: string }) {
  const t = useT();
  const navigation = useNavigation();
  const hasDraft = useHasDraft(place);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({ data: { action } }) => {
    if (draftIn(place) !== undefined && BY_THE_USER.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });

  useBrowserBack(useIsFocused() && hasDraft, () => setHeld({ type: "GO_BACK" }));
  useEffect(() => () => actions.drafts.sayIfKept(place), [place]);

  return (
    held && (
      <Confirm
        title={t("editor.discardTitle")}
        body={t("editor.discardBody")}
        confirm={t("editor.discard")}
        cancel={t("editor.keepEditing")}
        onConfirm={() => {
          actions.drafts.discard(place);
          navigation.dispatch(held);
        }}
        onClosed={() => setHeld(null)}
      />
    )
  );
}
