import { launch } from "@/launch";
import { createServices } from "@/services";

launch(createServices());
