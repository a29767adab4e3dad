import type { TextInputProps } from "react-native";

import { Field } from "@/components/Field";
import { RoundButton } from "@/components/RoundButton";
import { browseStrings } from "@/constants/strings/browse";
import { useStrings } from "@/hooks/useStrings";

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchField(field: Props) {
  const t = useStrings(browseStrings);
  const clear = (
    <RoundButton icon="x" tone="quiet" label={t.clearSearch} onPress={() => field.onChangeText("")} />
  );
  return (
    <Field
      icon="search"
      placeholder={field.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={field.value ? clear : null}
      {...field}
    />
  );
}
