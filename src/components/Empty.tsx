import type { Href } from "expo-router";
import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";

import { useT } from "@/lib/store";
import { corner, gap, themed } from "@/theme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { useLeave } from "./leave";
import { Frame, Page } from "./Page";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  title: string;
  body?: string;
  level?: 1 | 2;
  children?: ReactNode;
  ref?: Ref<View>;
};

export function Empty({ icon, title, body, level, children, ref }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <View ref={ref} accessible tabIndex={-1} style={styles.words}>
        <Text kind={level ? "lead" : "strong"} level={level} style={styles.centred}>
          {title}
        </Text>
        {body && (
          <Text ink="quiet" style={styles.centred}>
            {body}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function Message(props: Props) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.whole}>
      <Empty level={1} {...props} />
    </ScrollView>
  );
}

/** A whole screen that says one thing, for when the app itself cannot show. */
export const MessageFrame = (props: Props) => (
  <Frame>
    <Message {...props} />
  </Frame>
);

/** Where a link to something deleted leads. */
export function Gone({ backTo }: { backTo: Href }) {
  const t = useT();
  const leave = useLeave(backTo);
  return (
    <Page>
      <Message icon="leaf-outline" title={t("gone.title")} body={t("gone.body")}>
        <Button look="solid" label={t("common.back")} onPress={leave} />
      </Message>
    </Page>
  );
}

const useStyles = themed((palette) => ({
  whole: { flexGrow: 1 },
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: gap.l,
    padding: gap.xl,
  },
  disc: {
    padding: 20,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  words: { gap: gap.xs, maxWidth: "100%", outlineWidth: 0 },
  centred: { textAlign: "center" },
}));
