import { launch } from "@/launch";
import { createServices } from "@/services";
import { createStandInRecitationSource } from "@/test/standIns/recitationSource";

launch({ ...createServices(), recitationSource: createStandInRecitationSource() });
