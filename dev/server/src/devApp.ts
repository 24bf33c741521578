import cors from "cors";
import express, { type Express } from "express";

import { type AppDependencies, createApp } from "../../../server/src/app";
import { createEntitlementService } from "../../../server/src/billing/entitlementService";
import { createErrorMiddleware } from "../../../server/src/middleware/errorResponse";
import { createSubscriptionRepository } from "../../../server/src/repositories/subscriptionRepository";
import { createDevControlRouter } from "./controlRoutes";
import { createScenarioModel, type ScenarioState } from "./scenario";
import { createFakeStore } from "./store/fakeStore";
import { createTextRecognitionRouter } from "./textRecognition";

/** Wraps the production app with CORS, scenarios, and a fake for each store that is not configured. */
export async function createDevApp(
  dependencies: AppDependencies,
  modelDescription: string,
): Promise<Express> {
  const { database, logger, model, storeVerifiers } = dependencies;
  const scenarioState: ScenarioState = { scenario: "none" };
  const fakeStore = await createFakeStore(database);
  const notificationReceiver = createEntitlementService({
    subscriptionRepository: createSubscriptionRepository(database),
    storeVerifiers: fakeStore.storeVerifiers,
    logger,
  });
  const productionApp = createApp({
    ...dependencies,
    model: createScenarioModel(model, scenarioState),
    storeVerifiers: {
      apple: storeVerifiers.apple ?? fakeStore.storeVerifiers.apple,
      google: storeVerifiers.google ?? fakeStore.storeVerifiers.google,
    },
  });

  const app = express();
  app.use(cors({ exposedHeaders: ["Retry-After"] }));
  app.use(createTextRecognitionRouter());
  app.use("/dev/store", fakeStore.createRouter(notificationReceiver));
  app.use("/dev", createDevControlRouter({ database, modelDescription, scenarioState }));
  app.use("/dev", createErrorMiddleware(logger));
  app.use(productionApp);
  return app;
}
