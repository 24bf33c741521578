import { waitForStopSignal } from "../../../server/src/startServer";
import { exitWithStartupError } from "../../../server/src/startupError";
import { startDevServer } from "./devServer";
import { loadDevelopmentEnvironment } from "./environment";

const server = await startDevServer(loadDevelopmentEnvironment()).catch(exitWithStartupError);

await waitForStopSignal();
await server.stop();
// The text recognition worker would keep the process alive.
process.exit(0);
