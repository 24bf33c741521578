import type { RequestHandler } from "express";
import type { Knex } from "knex";

import { createHourlyLimiter } from "../repositories/hourlyLimiter";
import { hashClientAddress } from "./clientAddress";
import { hashInstallId, requireInstallId } from "./installId";

type HourlyLimits = { perInstall: number; perAddress: number };

/** Limits a route per install, and per IP address because anyone can create install ids. */
export function createRouteLimitMiddleware(
  database: Knex,
  routeName: string,
  { perInstall, perAddress }: HourlyLimits,
): RequestHandler {
  const installLimiter = createHourlyLimiter(database, `${routeName}_per_install`, perInstall);
  const addressLimiter = createHourlyLimiter(database, `${routeName}_per_address`, perAddress);

  return async (request, _response, next) => {
    await installLimiter.countRequest(hashInstallId(requireInstallId(request)));
    await addressLimiter.countRequest(hashClientAddress(request));
    next();
  };
}
