import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Campaign, UsageEvent } from "@scamlight/contract";
import { beforeEach, describe, expect, it } from "vitest";

import { buildEvent, postEvents } from "../testing/apiRequests";
import { getDateInDays } from "../testing/dates";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

const CAMPAIGN = { source: "newsletter", medium: "email", name: "spring" };

beforeEach(async () => {
  await database("events").delete();
});

describe("POST /events", () => {
  it("stores an event under its analytics id only", async () => {
    const { url } = await startTestServer(databaseUrl);
    const analyticsId = randomUUID();
    const event = buildEvent({ name: "check_completed", inputType: "link", verdict: "scam" });

    await postEvents(url, randomUUID(), {
      analyticsId,
      campaign: CAMPAIGN,
      events: [event],
    }).expect(204);

    expect(await database("events")).toEqual([
      {
        id: event.id,
        analytics_id: analyticsId,
        name: "check_completed",
        occurred_at: new Date(event.occurredAt),
        input_type: "link",
        verdict: "scam",
        plan: null,
        campaign_source: "newsletter",
        campaign_medium: "email",
        campaign_name: "spring",
      },
    ]);
  });

  it("stores a resent event once", async () => {
    const { url } = await startTestServer(databaseUrl);
    const event = buildEvent();
    await postEvents(url, randomUUID(), { events: [event] });

    await postEvents(url, randomUUID(), { events: [event, event, buildEvent()] }).expect(204);

    expect(await database("events")).toHaveLength(2);
  });

  it("stores a time in the future as the present", async () => {
    const { url } = await startTestServer(databaseUrl);

    await postEvents(url, randomUUID(), {
      events: [buildEvent({ occurredAt: "9999-01-01T00:00:00Z" })],
    });

    expect(await database("events").where("occurred_at", "<", getDateInDays(1))).toHaveLength(1);
  });

  it.each<{ problem: string; batchOverrides: object }>([
    {
      problem: "an unlisted event",
      batchOverrides: { events: [{ ...buildEvent(), name: "text_pasted" }] },
    },
    {
      problem: "a free-text field",
      batchOverrides: { events: [{ ...buildEvent(), text: "Hello" }] },
    },
    {
      problem: "free text as a campaign",
      batchOverrides: { campaign: { ...CAMPAIGN, name: "Dear Mum" } },
    },
    { problem: "no events", batchOverrides: { events: [] } },
    {
      problem: "51 events",
      batchOverrides: { events: Array.from({ length: 51 }, () => buildEvent()) },
    },
  ])("answers 400 for a batch with $problem", async ({ batchOverrides }) => {
    const { url } = await startTestServer(databaseUrl);

    const response = await postEvents(url, randomUUID(), batchOverrides);

    expect(response.status).toBe(400);
  });
});

describe("the funnel query in docs/analytics.md", () => {
  async function runFunnelQuery(): Promise<unknown[]> {
    const page = await readFile(new URL("../../../docs/analytics.md", import.meta.url), "utf8");
    const { rows } = await database.raw(/```sql\n([^`]+)```/.exec(page)?.[1] ?? "");
    return rows;
  }

  function buildBatch(analyticsId: string, campaign: Campaign | null, names: UsageEvent["name"][]) {
    return { analyticsId, campaign, events: names.map((name) => buildEvent({ name })) };
  }

  it("counts the installs that reach each step, per campaign", async () => {
    const { url } = await startTestServer(databaseUrl);
    const batches = [
      buildBatch(randomUUID(), CAMPAIGN, [
        "app_installed",
        "onboarding_completed",
        "check_completed",
        "check_completed",
        "paywall_viewed",
        "subscription_started",
      ]),
      buildBatch(randomUUID(), CAMPAIGN, ["app_installed", "onboarding_completed"]),
      buildBatch(randomUUID(), null, ["app_installed", "trial_started"]),
    ];
    await Promise.all(batches.map((batch) => postEvents(url, randomUUID(), batch)));

    const rows = await runFunnelQuery();

    expect(rows).toMatchObject([
      {
        campaign: "spring",
        installed: "2",
        onboarded: "2",
        checked: "1",
        saw_paywall: "1",
        started_trial: "0",
        subscribed: "1",
      },
      { campaign: null, installed: "1", onboarded: "0", started_trial: "1", subscribed: "0" },
    ]);
  });

  it("attributes an install whose campaign arrives after its first event", async () => {
    const { url } = await startTestServer(databaseUrl);
    const analyticsId = randomUUID();
    await postEvents(url, randomUUID(), buildBatch(analyticsId, null, ["app_installed"]));
    await postEvents(url, randomUUID(), buildBatch(analyticsId, CAMPAIGN, ["check_completed"]));

    const rows = await runFunnelQuery();

    expect(rows).toMatchObject([{ campaign: "spring", installed: "1", checked: "1" }]);
  });
});
