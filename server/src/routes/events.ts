import { eventBatchSchema } from "@scamlight/contract";
import { Router } from "express";

import { parseInput } from "../middleware/parseInput";
import type { EventRepository } from "../repositories/eventRepository";

type EventsRouterDependencies = { eventRepository: EventRepository };

export function createEventsRouter({ eventRepository }: EventsRouterDependencies): Router {
  const router = Router();

  /** POST /events. Rows carry the analytics id only, so they cannot be joined to an install. */
  router.post("/", async (request, response) => {
    const batch = parseInput(eventBatchSchema, request.body);

    await eventRepository.insertEvents(batch);
    response.status(204).end();
  });

  return router;
}
