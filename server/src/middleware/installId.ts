import { createHash } from "node:crypto";

import type { NextFunction, Request, Response } from "express";
import { z } from "zod";

import { HttpError } from "../httpError";

const installIdSchema = z.uuid().toLowerCase();

/** Returns the X-Install-Id header in lower case, or null if it is not a UUID. */
export function readInstallId(request: Request): string | null {
  return installIdSchema.safeParse(request.get("X-Install-Id")).data ?? null;
}

/**
 * Returns the X-Install-Id header in lower case. Throws HttpError 401 unless it is a UUID that
 * equals repeatedInstallId, the copy that some routes take in their path or body.
 */
export function requireInstallId(request: Request, repeatedInstallId?: string): string {
  const installId = readInstallId(request);

  if (installId === null) {
    throw new HttpError(401, "invalid_install_id", "X-Install-Id must be a UUID.");
  }
  if (repeatedInstallId !== undefined && repeatedInstallId.toLowerCase() !== installId) {
    throw new HttpError(401, "invalid_install_id", "installId must equal X-Install-Id.");
  }
  return installId;
}

/** Applies requireInstallId before a large body is parsed. */
export function rejectMissingInstallId(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  requireInstallId(request);
  next();
}

/** An install id is a bearer credential, so tables and logs hold only this hex SHA-256 hash. */
export function hashInstallId(installId: string): string {
  return createHash("sha256").update(installId).digest("hex");
}
