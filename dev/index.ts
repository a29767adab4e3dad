import { launch } from "@/launch";
import { createServices } from "@/services";
import { createStandInRecitationSource } from "@/test/standIns/recitationSource";

import { withHeavyLearner } from "./withHeavyLearner";

const services = { ...createServices(), recitationSource: createStandInRecitationSource() };
const sampleYears = Number(process.env.EXPO_PUBLIC_SAMPLE_YEARS);

launch(sampleYears > 0 ? withHeavyLearner(services, sampleYears) : services);
