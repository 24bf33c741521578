import { fileURLToPath } from "node:url";

import { FREE_CHECK_LIMIT } from "@scamlight/contract";
import express, { Router } from "express";
import type { Knex } from "knex";
import { z } from "zod";

import { hashInstallId } from "../../../server/src/middleware/installId";
import { parseInput } from "../../../server/src/middleware/parseInput";
import { scenarioSchema, type ScenarioState } from "./scenario";

const SOURCE_DIRECTORY = fileURLToPath(new URL(".", import.meta.url));

const scenarioRequestSchema = z.object({ scenario: scenarioSchema });
const quotaRequestSchema = z.strictObject({
  installId: z.uuid().toLowerCase().optional(),
  freeChecksUsed: z.int().min(0).max(FREE_CHECK_LIMIT),
});

type ControlDependencies = {
  database: Knex;
  modelDescription: string;
  scenarioState: ScenarioState;
};

/** The control page at /dev, and the routes that it and the end-to-end tests call. */
export function createDevControlRouter({
  database,
  modelDescription,
  scenarioState,
}: ControlDependencies): Router {
  const router = Router();

  router.get("/", (_request, response) => {
    response.sendFile("controlPage.html", { root: SOURCE_DIRECTORY });
  });

  router.get("/scenario", (_request, response) => {
    response.json({ scenario: scenarioState.scenario, modelDescription });
  });

  router.put("/scenario", express.json(), (request, response) => {
    scenarioState.scenario = parseInput(scenarioRequestSchema, request.body).scenario;
    response.status(204).end();
  });

  /** Without installId, it sets the count of every install that has run a check. */
  router.put("/quota", express.json(), async (request, response) => {
    const { installId, freeChecksUsed } = parseInput(quotaRequestSchema, request.body);

    if (installId === undefined) {
      await database("installs").update({ free_checks_used: freeChecksUsed });
    } else {
      await database("installs")
        .insert({ install_id_hash: hashInstallId(installId), free_checks_used: freeChecksUsed })
        .onConflict("install_id_hash")
        .merge();
    }
    response.status(204).end();
  });

  router.post("/quota/reset", async (_request, response) => {
    await database("installs").update({ free_checks_used: 0 });
    await database("charged_checks").delete();
    await database("rate_limits").delete();
    response.status(204).end();
  });

  return router;
}
