import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Message } from "@/components/Empty";
import { useLeave } from "@/components/leave";
import { Page } from "@/components/Page";
import { focusSoon } from "@/components/platform/focus";
import { RoundProgress } from "@/components/round/RoundProgress";
import { SortButtons } from "@/components/round/SortButtons";
import { SortCard } from "@/components/round/SortCard";
import { useRound, type Round } from "@/components/round/use-round";
import { useWaysOut } from "@/components/round/use-ways-out";
import { QuestionSheet, type Question, type Sorter } from "@/components/sparks/QuestionSheet";
import { useSurfaces } from "@/components/surfaces";
import { BackBar } from "@/components/titles";
import type { Spark } from "@/lib/rules/records";
import { actions, useT } from "@/lib/store";
import { gap } from "@/theme";

type CardProps = { round: Round; spark: Spark; sort: Sorter; ask(question: Question): void };

function CardPage({ round, spark, sort, ask }: CardProps) {
  const t = useT();
  const ways = useWaysOut(spark, { sort, ask, stepBack: round.stepBack });
  // Focus stays on the button that was pressed, so the next words are read out.
  useEffect(() => actions.announce(spark.text), [spark.id, spark.text]);
  return (
    <Page
      toasts="quiet"
      bar={
        <BackBar
          closes
          title={t("round.title")}
          backTo="/sparks"
          action={<RoundProgress {...round} />}
        />
      }
      dock={
        <ScrollView alwaysBounceVertical={false} style={styles.buttons}>
          <SortButtons ways={ways} />
        </ScrollView>
      }
    >
      <ScrollView
        role="status"
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.stage}
      >
        <SortCard
          key={spark.id}
          spark={spark}
          ways={ways}
          beneath={round.size - round.position - 1}
        />
      </ScrollView>
    </Page>
  );
}

function EndPage({ round: { size, hasMore, dealAgain } }: { round: Round }) {
  const t = useT();
  const leave = useLeave("/sparks");
  const surfaces = useSurfaces();
  const words = useRef<View>(null);
  useEffect(() => focusSoon(() => words.current), []);
  return (
    <Page
      toasts="quiet"
      bar={<BackBar closes title={t("round.title")} backTo="/sparks" />}
      dock={
        <View style={[surfaces.buttons, surfaces.padded]}>
          <Button large look="soft" label={t("round.stop")} onPress={leave} />
          {hasMore && <Button large look="solid" label={t("round.more")} onPress={dealAgain} />}
        </View>
      }
    >
      <Message
        ref={words}
        level={2}
        icon="leaf-outline"
        title={t(size ? "round.ended" : "lists.inbox.empty")}
        body={hasMore ? t("round.restCanWait") : undefined}
      />
    </Page>
  );
}

export function SortScreen() {
  const round = useRound();
  const [question, setQuestion] = useState<Question>();

  const sort: Sorter = async (_, change) => {
    const { saved } = await change();
    if (saved) round.pass();
    return saved;
  };

  return (
    <>
      {round.spark ? (
        <CardPage round={round} spark={round.spark} sort={sort} ask={setQuestion} />
      ) : (
        <EndPage round={round} />
      )}
      {question && (
        <QuestionSheet
          question={question}
          onSort={sort}
          stepBack={round.stepBack}
          onClosed={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The room beneath the card is the toast's.
  stage: {
    flexGrow: 1,
    justifyContent: "center",
    padding: gap.l,
    paddingTop: gap.xs,
    paddingBottom: 64,
  },
  buttons: { flexGrow: 0, flexShrink: 0, maxHeight: "50%" },
});
