import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { Surface } from "@/components/Surface";
import { Tappable } from "@/components/Tappable";
import { space } from "@/constants/layout";
import { homeStrings } from "@/constants/strings/home";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { routineChanged } from "@/store/routine";

/** Offers a new learner the stepwise set-up, until it is done or declined. */
export function Invitation() {
  const t = useStrings(homeStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  if (useAppSelector((state) => state.routine.invitationAnswered)) return null;

  function decline() {
    dispatch(routineChanged({ invitationAnswered: true }));
    toast.show(t.declined);
  }

  return (
    <Surface kind="sand" style={styles.panel}>
      <Tappable onPress={() => router.navigate("/routine/setup")} style={styles.offer}>
        <Icon name="sliders" tone="bronze" />
        <View style={styles.wording}>
          <Copy kind="label">{t.invitation}</Copy>
          <Copy kind="detail" tone="second">
            {t.invitationDetail}
          </Copy>
        </View>
      </Tappable>
      <RoundButton icon="x" label={t.decline} tone="second" onPress={decline} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: space.xs },
  offer: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 10,
  },
  wording: { flex: 1 },
});
