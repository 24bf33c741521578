import { exitWithStartupError } from "../../../server/src/startupError";
import { startDevServer } from "./devServer";
import { loadDevelopmentEnvironment } from "./environment";
import { waitForStopRequest } from "./stopRequest";

const server = await startDevServer(loadDevelopmentEnvironment()).catch(exitWithStartupError);

await waitForStopRequest();
await server.stop();
// The polling timer of waitForStopRequest would keep the process alive.
process.exit(0);
