import { TabPage } from "@/components/TabPage";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

export default function HomeTab() {
  return <TabPage title={useStrings(commonStrings).home} />;
}
