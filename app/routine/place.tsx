import { StartingPlace } from "@/components/routine/StartingPlace";
import { goBack } from "@/hooks/navigation";

export default function StartingPlaceRoute() {
  return <StartingPlace onDone={goBack} />;
}
