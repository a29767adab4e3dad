import { Drill } from "@/components/session/Drill";
import { SessionScreen } from "@/components/session/SessionScreen";

export default function RecognitionRoute() {
  return <SessionScreen mode="recognition" Body={Drill} />;
}
