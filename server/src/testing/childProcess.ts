import { spawn } from "node:child_process";
import { once } from "node:events";

import { expect, onTestFinished } from "vitest";

type TestProcess = {
  /** Returns standard output and standard error so far. */
  getOutput(): string;
  /** Waits until the output matches pattern, and returns its first group. */
  waitForOutput(pattern: RegExp): Promise<string | undefined>;
  /** Returns the exit code, or null if a signal ended the process. */
  waitForExit(): Promise<number | null>;
  sendSignal(signal: NodeJS.Signals): void;
};

/** Runs Node with variables added to its environment, until the current test ends. */
export function startNodeProcess(
  nodeArguments: string[],
  variables: NodeJS.ProcessEnv,
): TestProcess {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...variables },
  });
  const exitCode = once(child, "close").then(() => child.exitCode);

  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  return {
    getOutput: () => output,
    async waitForOutput(pattern) {
      await expect.poll(() => output).toMatch(pattern);
      return pattern.exec(output)?.[1];
    },
    waitForExit: () => exitCode,
    sendSignal: (signal) => child.kill(signal),
  };
}
