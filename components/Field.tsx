import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, space } from "@/constants/layout";
import { fonts } from "@/constants/type";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { FULL_TEXT_SCALE } from "./BarText";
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

/**
 * A field takes the focus once its dialog is open. Any sooner, Android raises no keyboard, and a browser
 * forgets which control to give the focus back to.
 */
const DIALOG_OPENING_MS = Platform.OS === "android" ? 300 : 0;

export function Field(props: Props) {
  const { label, icon, trailing, hint, error, autoFocus, style, onFocus, onBlur, ...input } = props;
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  const edge = error ? palette.error : hasFocus ? palette.ink : palette.outline;
  useAnnouncement(error);

  const textInput = useRef<TextInput>(null);
  const focusesLate = autoFocus && Platform.OS !== "ios";
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => textInput.current?.focus(), DIALOG_OPENING_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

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
          ref={textInput}
          autoFocus={autoFocus && !focusesLate}
          aria-label={label}
          placeholderTextColor={palette.quiet}
          cursorColor={palette.ink}
          maxFontSizeMultiplier={FULL_TEXT_SCALE}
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
