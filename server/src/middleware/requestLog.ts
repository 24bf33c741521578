import type { ErrorCode, InputType, Verdict } from "@scamlight/contract";
import type { RequestHandler } from "express";
import type { Logger } from "winston";

import { hashInstallId, readInstallId } from "./installId";

declare module "express-serve-static-core" {
  /** Handlers set these fields of response.locals for the request log. */
  interface Locals {
    inputType?: InputType;
    verdict?: Verdict;
    errorCode?: ErrorCode;
  }
}

/** Logs five fields for each check, and for any other request that fails. */
export function createRequestLogMiddleware(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();

    response.once("close", () => {
      const { inputType = null, verdict = null, errorCode = null } = response.locals;
      if (inputType === null && errorCode === null) {
        return;
      }

      const installId = readInstallId(request);
      logger.info("request", {
        installIdHash: installId === null ? null : hashInstallId(installId),
        inputType,
        verdict,
        latencyMs: Math.round(performance.now() - startTime),
        errorCode: response.writableEnded ? errorCode : "client_disconnected",
      });
    });
    next();
  };
}
