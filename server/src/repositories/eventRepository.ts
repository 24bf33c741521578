import type { EventBatch } from "@scamlight/contract";
import type { Knex } from "knex";

export type EventRepository = {
  /** Ignores an event whose id is stored already, so that the app can resend a batch. */
  insertEvents(batch: EventBatch): Promise<void>;
};

export function createEventRepository(database: Knex): EventRepository {
  return {
    async insertEvents({ analyticsId, campaign, events }) {
      const rows = events.map((event) => ({
        id: event.id,
        analytics_id: analyticsId,
        name: event.name,
        // A phone whose clock is set ahead must not extend the retention period.
        occurred_at: new Date(Math.min(Date.parse(event.occurredAt), Date.now())),
        input_type: event.inputType,
        verdict: event.verdict,
        plan: event.plan,
        campaign_source: campaign?.source,
        campaign_medium: campaign?.medium,
        campaign_name: campaign?.name,
      }));

      await database("events").insert(rows).onConflict("id").ignore();
    },
  };
}
