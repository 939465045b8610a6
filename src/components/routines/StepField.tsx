import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import type { RoutineForm } from "@/lib/rules/forms";
import { LIMITS } from "@/lib/rules/limits";
import { pasteLimitPassed, readList } from "@/lib/rules/paste";
import { fitsAStep } from "@/lib/rules/routing";
import { linesOf } from "@/lib/rules/text";
import { useT } from "@/lib/store";
import { gap, TARGET, themed } from "@/theme";

import { RoundButton } from "../Button";
import { FlawLine } from "../forms/Field";
import { Input } from "../forms/Input";
import { Icon } from "../Icon";
import { DragHandle } from "../platform/DragList";
import { SwipeRow } from "../platform/SwipeRow";
import { useSurfaces } from "../surfaces";

type Props = {
  control: Control<RoutineForm>;
  index: number;
  isLast: boolean;
  autoFocus: boolean;
  /** Only the step that was typed in last has the buttons that move it. */
  isCurrent: boolean;
  onFocus(): void;
  onMove(from: number, to: number): void;
  onRemove(index: number): void;
  onEnter(index: number): void;
  /** The rest of a list that was pasted into this step. */
  onMoreSteps(texts: string[]): void;
};

export function StepField({
  control,
  index,
  isLast,
  autoFocus,
  isCurrent,
  onFocus,
  onMove,
  onRemove,
  onEnter,
  onMoreSteps,
}: Props) {
  const t = useT();
  const styles = useStyles();
  const surfaces = useSurfaces();
  const {
    field: { ref, value = "", onChange },
    fieldState: { error },
  } = useController({ control, name: `steps.${index}.text` });
  const label = t("routines.step", { number: index + 1 });
  const remove = {
    label: t("common.remove"),
    icon: "close",
    onPress: () => onRemove(index),
  } as const;

  function change(text: string) {
    if (linesOf(text).length < 2 || pasteLimitPassed(text)) return onChange(text);
    const [first = text, ...more] = readList(text, fitsAStep);
    onChange(first);
    if (more.length) onMoreSteps(more);
  }

  return (
    <SwipeRow toLeft={remove}>
      <View testID="step-row" style={[surfaces.ruled, styles.row]}>
        <DragHandle>
          <View style={styles.handle}>
            <Icon name="reorder-two-outline" ink="quiet" />
          </View>
        </DragHandle>
        <View style={styles.text}>
          <Input
            ref={ref}
            multiline
            autoFocus={autoFocus}
            label={label}
            placeholder={label}
            enterKeyHint="next"
            aria-invalid={!!error}
            value={value}
            onFocus={onFocus}
            onChangeText={change}
            onEnter={() => value.trim() && onEnter(index)}
          />
          <FlawLine flaw={error?.message} limit={LIMITS.step} text={value} />
        </View>
        <View style={styles.buttons}>
          {isCurrent && (
            <>
              <RoundButton
                look="quiet"
                icon="chevron-up"
                label={t("routines.moveUp")}
                about={label}
                disabled={index === 0}
                onPress={() => onMove(index, index - 1)}
              />
              <RoundButton
                look="quiet"
                icon="chevron-down"
                label={t("routines.moveDown")}
                about={label}
                disabled={isLast}
                onPress={() => onMove(index, index + 1)}
              />
            </>
          )}
          <RoundButton
            look="quiet"
            icon={remove.icon}
            label={remove.label}
            about={label}
            onPress={remove.onPress}
          />
        </View>
      </View>
    </SwipeRow>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: gap.xs,
    backgroundColor: palette.panel,
  },
  handle: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center" },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
  buttons: { flexDirection: "row" },
}));
