import DateTimePicker from "@react-native-community/datetimepicker";

import { useFormats, useT } from "@/lib/store";
import { usePalette } from "@/theme";

import { Button } from "../Button";
import { pickerProps, type WhenProps } from "./when";

export function WhenInput(props: WhenProps) {
  const t = useT();
  const { accent } = usePalette();
  const { tag } = useFormats();
  const { mode, label, value, suggested, onChange } = props;
  if (!value)
    return (
      <Button
        look="soft"
        label={t("common.notSet")}
        about={label}
        onPress={() => onChange(suggested)}
      />
    );
  // A locale on the time picker would override the phone's 12- or 24-hour setting.
  const locale = mode === "date" ? tag : undefined;
  return (
    <DateTimePicker
      {...pickerProps(props)}
      display="compact"
      locale={locale}
      accentColor={accent}
      accessibilityLabel={label}
    />
  );
}
