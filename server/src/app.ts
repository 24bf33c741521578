import { MAX_IMAGE_BYTES } from "@scamlight/contract";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Knex } from "knex";
import type { Logger } from "winston";

import type { VerdictModel } from "./analysis/model/verdictModel";
import { createEntitlementService } from "./billing/entitlementService";
import type { StoreVerifiers } from "./billing/storeVerifier";
import type { ServerConfig } from "./config";
import { HttpError } from "./httpError";
import { createErrorMiddleware } from "./middleware/errorResponse";
import { rejectMissingInstallId } from "./middleware/installId";
import { createRequestLogMiddleware } from "./middleware/requestLog";
import { createRouteLimitMiddleware } from "./middleware/routeLimit";
import { createQuotaService } from "./quotaService";
import { createEventRepository } from "./repositories/eventRepository";
import { createSubscriptionRepository } from "./repositories/subscriptionRepository";
import { createAnalyzeRouter } from "./routes/analyze";
import { createEntitlementRouter } from "./routes/entitlement";
import { createEventsRouter } from "./routes/events";
import { createHealthRouter } from "./routes/health";
import { createQuotaRouter } from "./routes/quota";
import { createWebhooksRouter } from "./routes/webhooks";

/** The largest image in base64, with room for its recognized text. Other routes take 100 kB. */
const MAX_ANALYZE_BODY_BYTES = (MAX_IMAGE_BYTES * 4) / 3 + 256 * 1024;

const EVENTS_HOURLY_LIMITS = { perInstall: 120, perAddress: 3000 };
const ENTITLEMENT_HOURLY_LIMITS = { perInstall: 60, perAddress: 600 };

export type AppDependencies = {
  config: Pick<ServerConfig, "trustedProxyCount" | "freeChecksPerIpPerHour">;
  database: Knex;
  logger: Logger;
  model: VerdictModel;
  storeVerifiers: StoreVerifiers;
};

export function createApp({
  config,
  database,
  logger,
  model,
  storeVerifiers,
}: AppDependencies): Express {
  const { trustedProxyCount, freeChecksPerIpPerHour } = config;
  const eventRepository = createEventRepository(database);
  const subscriptionRepository = createSubscriptionRepository(database);
  const entitlementService = createEntitlementService({
    subscriptionRepository,
    storeVerifiers,
    logger,
  });
  const quotaService = createQuotaService({ database, entitlementService, freeChecksPerIpPerHour });

  const app = express();
  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogMiddleware(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });

  app.use(
    "/analyze",
    rejectMissingInstallId,
    express.json({ limit: MAX_ANALYZE_BODY_BYTES }),
    createAnalyzeRouter({ model, quotaService }),
  );
  app.use("/quota", createQuotaRouter({ quotaService }));
  app.use(
    "/entitlement",
    createRouteLimitMiddleware(database, "entitlement", ENTITLEMENT_HOURLY_LIMITS),
    express.json(),
    createEntitlementRouter({ entitlementService }),
  );
  app.use(
    "/events",
    createRouteLimitMiddleware(database, "events", EVENTS_HOURLY_LIMITS),
    express.json(),
    createEventsRouter({ eventRepository }),
  );
  app.use("/webhooks", express.json(), createWebhooksRouter({ entitlementService }));
  app.use("/health", createHealthRouter({ database }));

  app.use(() => {
    throw new HttpError(404, "not_found", "No route matches the method and path.");
  });
  app.use(createErrorMiddleware(logger));
  return app;
}
