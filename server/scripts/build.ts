import { fileURLToPath } from "node:url";

import { build } from "esbuild";

import packageJson from "../package.json";

/** The contract is TypeScript source, so it is inlined. Other packages load from node_modules. */
const externalPackages = Object.keys(packageJson.dependencies).filter(
  (packageName) => packageName !== "@scamlight/contract",
);

await build({
  absWorkingDir: fileURLToPath(new URL("..", import.meta.url)),
  entryPoints: ["src/main.ts"],
  outfile: "dist/main.js",
  bundle: true,
  external: externalPackages,
  platform: "node",
  target: "node20.19",
  format: "esm",
  sourcemap: true,
});
