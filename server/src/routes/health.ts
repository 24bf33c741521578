import { Router } from "express";
import type { Knex } from "knex";

type HealthRouterDependencies = { database: Knex };

export function createHealthRouter({ database }: HealthRouterDependencies): Router {
  const router = Router();

  /** GET /health. The error middleware answers 503 if the query fails. */
  router.get("/", async (_request, response) => {
    await database.raw("SELECT 1");
    response.json({ status: "ok" });
  });

  return router;
}
