import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { postCheck } from "../../testing/apiRequests";
import { setUpTestDatabase } from "../../testing/testDatabase";
import { startTestServer } from "../../testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

/** Listens on a free loopback port until the current test ends, and returns a link to it. */
async function startListener(handleConnection: (socket: Socket) => void): Promise<string> {
  const listener = createServer(handleConnection).listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  return `http://127.0.0.1:${(listener.address() as AddressInfo).port}/login`;
}

describe("POST /analyze", () => {
  it.each([
    ["a link", "link", ""],
    ["a message", "text", "Your parcel is held. Pay at "],
  ])("makes no connection to a listener named in %s", async (_form, inputType, prefix) => {
    const handleConnection = vi.fn((socket: Socket) => socket.destroy());
    const text = prefix + (await startListener(handleConnection));
    const { url } = await startTestServer(databaseUrl);

    const response = await postCheck(url, randomUUID(), { inputType, text }).expect(200);

    expect(response.body.links).toMatchObject([{ displayHost: "127.0.0.1" }]);
    expect(handleConnection).not.toHaveBeenCalled();
  });
});
