import { exitWithStartupError } from "../../../server/src/startupError";
import { startDevServer } from "./devServer";
import { loadDevelopmentEnvironment } from "./environment";
import { requireFreeMetroPort, startMetro } from "./metro";
import { waitForStopRequest } from "./stopRequest";

const environment = loadDevelopmentEnvironment();
const metroPort = await requireFreeMetroPort(environment).catch(exitWithStartupError);
const server = await startDevServer(environment).catch(exitWithStartupError);
const stopRequest = waitForStopRequest();
const metro = startMetro(metroPort, server.port);
console.log(`App        http://localhost:${metroPort} (in a browser or a development build)\n`);

// In a terminal, Expo reads Ctrl-C as a key and exits, so this process receives no signal.
const exitCode = await Promise.race([stopRequest.then(() => 0), metro.exitCode]);
metro.stop();
await Promise.all([metro.exitCode, server.stop()]);
process.exit(exitCode);
