import { describe, expect, it } from "vitest";

import { parseModelConfig, parseServerConfig } from "./config";

const DATABASE_URL = "postgres://scamlight:secret@database.example/scamlight";

describe("parseServerConfig", () => {
  it("has a default for everything but DATABASE_URL", () => {
    expect(parseServerConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      host: "0.0.0.0",
      port: 4000,
      trustedProxyCount: 0,
      freeChecksPerIpPerHour: 300,
    });
  });

  it("treats an empty variable as unset", () => {
    expect(parseServerConfig({ DATABASE_URL, PORT: "" }).port).toBe(4000);
  });

  it.each([
    ["DATABASE_URL", undefined],
    ["DATABASE_URL", "mysql://database.example/scamlight"],
    ["PORT", "http"],
    ["PORT", "70000"],
    ["TRUST_PROXY", "true"],
    ["FREE_CHECKS_PER_IP_PER_HOUR", "0"],
  ])("names %s when its value is %s", (name, value) => {
    expect(() => parseServerConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
  });

  it("accepts the address of a Unix socket", () => {
    const socketUrl = "postgresql:///scamlight?host=/var/run/postgresql";

    expect(parseServerConfig({ DATABASE_URL: socketUrl }).databaseUrl).toBe(socketUrl);
  });
});

describe("parseModelConfig", () => {
  it("names every missing variable", () => {
    expect(() => parseModelConfig({})).toThrow(/^MODEL_BASE_URL must be .* MODEL_NAME must be /);
  });

  it("accepts a self-hosted model without a key", () => {
    const environment = { MODEL_BASE_URL: "http://localhost:8000/v1", MODEL_NAME: "vision" };

    expect(parseModelConfig(environment)).toEqual({
      baseUrl: "http://localhost:8000/v1",
      modelName: "vision",
    });
  });
});
