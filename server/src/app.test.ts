import { randomUUID } from "node:crypto";

import request from "supertest";
import { describe, expect, it } from "vitest";

import { setUpTestDatabase } from "./testing/testDatabase";
import { startTestServer } from "./testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

describe("createApp", () => {
  it("answers GET /health with 200 while the database is up", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url).get("/health");

    expect(response.status).toBe(200);
  });

  it.each(["/", "/dev", "/quota"])("answers GET %s with not_found", async (path) => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url).get(path);

    expect(response.status).toBe(404);
    expect(response.body.errorCode).toBe("not_found");
  });

  it("answers 400 for a path with invalid percent-encoding", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url).get("/quota/%E0%A4").set("X-Install-Id", randomUUID());

    expect(response.status).toBe(400);
  });

  it("allows no cross-origin request", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url).get("/health").set("Origin", "https://app.example");

    expect(response.get("Access-Control-Allow-Origin")).toBeUndefined();
  });
});
