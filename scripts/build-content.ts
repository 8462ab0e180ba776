import { buildContentIfStale } from "./content/build";
import { runScript } from "./run-script";

runScript(buildContentIfStale);
