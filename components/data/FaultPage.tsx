import { hide } from "expo-splash-screen";
import { type ComponentProps, useEffect } from "react";

import { Guidance } from "@/components/Guidance";
import { Paper } from "@/components/Paper";
import { ScrollColumn } from "@/components/ScrollColumn";

/** A whole screen that needs no navigator. It may be the first that is drawn, so it lifts the splash. */
export function FaultPage(guidance: ComponentProps<typeof Guidance>) {
  useEffect(() => {
    hide();
  }, []);
  return (
    <Paper>
      {/* The first focus goes to a button, not to a ring around the whole screen. */}
      <ScrollColumn tabIndex={undefined}>
        <Guidance {...guidance} />
      </ScrollColumn>
    </Paper>
  );
}
