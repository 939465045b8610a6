import { createElement, useEffect } from "react";
import { Platform, type ModalProps } from "react-native";

/** iOS reports, a moment after a modal is hidden, that it has gone. The preset's mock never does. */
export default function FakeModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  useEffect(() => {
    if (!visible && Platform.OS === "ios") void Promise.resolve().then(onDismiss);
  }, [visible, onDismiss]);
  return visible ? createElement("Modal", props) : null;
}
