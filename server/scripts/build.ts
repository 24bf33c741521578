import { fileURLToPath } from "node:url";

import { build } from "esbuild";

import packageJson from "../package.json";

/** Node cannot import these as they are: one is TypeScript source, and the other is JSON. */
const INLINED_PACKAGES = ["@scamlight/contract", "email-providers"];

const externalPackages = Object.keys(packageJson.dependencies).filter(
  (packageName) => !INLINED_PACKAGES.includes(packageName),
);

await build({
  absWorkingDir: fileURLToPath(new URL("..", import.meta.url)),
  entryPoints: ["src/main.ts"],
  outfile: "dist/main.js",
  bundle: true,
  external: externalPackages,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
});
