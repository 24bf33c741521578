// Fails if a production bundle holds development code, or if a phone bundle is over its size limit.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_PHONE_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE = /(^|\/)(dev|e2e|testing)\//;

function assertNoDevelopmentSource(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const projectSources = sources.filter((source) => !source.includes("node_modules/"));
  const developmentSources = projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  assert.notEqual(projectSources.length, 0, `${bundlePath}.map lists no project source.`);
  assert.deepEqual(developmentSources, [], `${bundlePath} holds ${developmentSources.join(", ")}.`);
}

assertNoDevelopmentSource("server/dist/main.js");

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));
for (const platform of ["ios", "android"]) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  console.log(`The ${platform} bundle is ${size} bytes.`);

  assertNoDevelopmentSource(bundlePath);
  assert.ok(
    size < MAX_PHONE_BUNDLE_BYTES,
    `${bundlePath} must be under ${MAX_PHONE_BUNDLE_BYTES} bytes.`,
  );
}
