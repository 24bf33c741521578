import type { Response } from "express";

export class ClientDisconnectedError extends Error {
  constructor() {
    super("The client closed the connection before the response was sent.");
  }
}

/** Returns a signal that aborts with ClientDisconnectedError if response can no longer be sent. */
export function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();

  function abortUnlessSent(): void {
    if (!response.writableEnded) {
      controller.abort(new ClientDisconnectedError());
    }
  }

  if (response.closed) {
    abortUnlessSent();
  } else {
    response.once("close", abortUnlessSent);
  }
  return controller.signal;
}
