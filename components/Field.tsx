import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, space } from "@/constants/layout";
import { fonts } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";

interface Props extends TextInputProps {
  label: string;
  /** An icon stands in for the visible label, as in a search field. */
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function Field({ label, icon, trailing, hint, error, style, onFocus, onBlur, ...input }: Props) {
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  const edge = error ? palette.error : hasFocus ? palette.ink : palette.outline;
  return (
    <View style={styles.field}>
      {!icon && <Copy kind="tag">{label}</Copy>}
      <View
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: edge },
          hasFocus && { boxShadow: `inset 0 0 0 1px ${edge}` },
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="quiet" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quiet}
          cursorColor={palette.ink}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setHasFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: palette.text }, style]}
        />
        {trailing}
      </View>
      {error || hint ? (
        <Copy kind="detail" tone={error ? "error" : "quiet"} role={error ? "alert" : undefined}>
          {error || hint}
        </Copy>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingRight: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: "top" },
});
