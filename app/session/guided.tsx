import { GuidedReading } from "@/components/guided/GuidedReading";
import { SessionScreen } from "@/components/session/SessionScreen";

export default function GuidedRoute() {
  return <SessionScreen mode="guided" Body={GuidedReading} />;
}
