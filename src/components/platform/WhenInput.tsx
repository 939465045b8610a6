import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { useFormats, useT } from "@/lib/store";

import { Button } from "../Button";
import { pickerProps, type WhenProps } from "./when";

/** Android's pickers are dialogs. */
export function WhenInput(props: WhenProps) {
  const t = useT();
  const formats = useFormats();
  const { mode, label, value } = props;
  return (
    <Button
      look="soft"
      label={value ? formats[mode](value) : t("common.notSet")}
      about={label}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps(props),
          is24Hour: formats.uses24Hours ?? undefined,
        })
      }
    />
  );
}
