import { randomUUID } from "node:crypto";

import type { EventBatch, UsageEvent } from "@scamlight/contract";
import request, { type Test } from "supertest";

const SCAM_TEXT = "Your parcel is held, pay 1.99 at bit.ly/xyz within 2 hours";

/** Posts a valid text check. bodyOverrides replaces fields of its body. */
export function postCheck(serverUrl: string, installId: string, bodyOverrides: object = {}): Test {
  return request(serverUrl)
    .post("/analyze")
    .set("X-Install-Id", installId)
    .send({ installId, inputType: "text", text: SCAM_TEXT, locale: "en-GB", ...bodyOverrides });
}

export function getQuota(serverUrl: string, installId: string): Test {
  return request(serverUrl).get(`/quota/${installId}`).set("X-Install-Id", installId);
}

export async function getFreeChecksUsed(serverUrl: string, installId: string): Promise<number> {
  const response = await getQuota(serverUrl, installId).expect(200);
  return response.body.freeChecksUsed;
}

export function buildEvent(overrides: Partial<UsageEvent> = {}): UsageEvent {
  return {
    id: randomUUID(),
    name: "app_installed",
    occurredAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Posts a valid batch of one event. batchOverrides replaces fields of the batch. */
export function postEvents(
  serverUrl: string,
  installId: string,
  batchOverrides: Partial<EventBatch> = {},
): Test {
  return request(serverUrl)
    .post("/events")
    .set("X-Install-Id", installId)
    .send({ analyticsId: randomUUID(), campaign: null, events: [buildEvent()], ...batchOverrides });
}

/** Sends requestCount requests in sequence and returns their status codes. */
export async function repeatRequest(
  requestCount: number,
  sendRequest: () => Test,
): Promise<number[]> {
  const statusCodes: number[] = [];
  while (statusCodes.length < requestCount) {
    statusCodes.push((await sendRequest()).status);
  }
  return statusCodes;
}
