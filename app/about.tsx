import { Page } from "@/components/Page";
import { Credits } from "@/components/settings/Credits";
import { aboutStrings } from "@/constants/strings/about";
import { useStrings } from "@/hooks/useStrings";

export default function AboutRoute() {
  return (
    <Page title={useStrings(aboutStrings).title}>
      <Credits />
    </Page>
  );
}
