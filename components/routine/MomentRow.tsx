import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { StyleSheet, View, Platform } from "react-native";

import { Copy } from "@/components/Copy";
import { LinkRow } from "@/components/Rows";
import { palettes } from "@/constants/colors";
import { space } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useLanguage } from "@/hooks/useLanguage";
import { usePalette } from "@/hooks/usePalette";

interface Props {
  label: string;
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** A date or a time, set with the phone's own picker: in the row on iOS, in a dialog on Android. */
export function MomentRow({ label, onChange, ...moment }: Props) {
  const format = useFormat();
  const language = useLanguage();
  const palette = usePalette();
  const picker = { ...moment, onValueChange: (_: unknown, value: Date) => onChange(value) };

  if (Platform.OS === "android") {
    const shown = format.date(moment.value, moment.mode === "time" ? "p" : undefined);
    return <LinkRow label={label} value={shown} onPress={() => DateTimePickerAndroid.open(picker)} />;
  }
  return (
    <View style={styles.row}>
      <Copy kind="label">{label}</Copy>
      <DateTimePicker
        {...picker}
        testID={`${moment.mode}-picker`}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        accentColor={palette.bronze}
        themeVariant={palette === palettes.dark ? "dark" : "light"}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
