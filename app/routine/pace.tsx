import { PaceFinder } from "@/components/selfTimed/PaceFinder";
import { goBack } from "@/hooks/navigation";

export default function FindPaceRoute() {
  return <PaceFinder onDone={goBack} />;
}
