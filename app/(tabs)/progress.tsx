import { TabPage } from "@/components/TabPage";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

export default function ProgressTab() {
  return <TabPage title={useStrings(commonStrings).progress} />;
}
