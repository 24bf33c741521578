import { expect, type Mock, vi } from "vitest";

import type { VerdictModel } from "../analysis/model/verdictModel";
import { STUB_VERDICT } from "./stubVerdict";

type StubModel = { requestVerdict: Mock<VerdictModel["requestVerdict"]> };

type PausedModel = StubModel & {
  waitForCalls(callCount: number): Promise<void>;
  /** Answers the waiting calls, and every later one. */
  resume(): void;
};

export function createStubModel(
  requestVerdict: VerdictModel["requestVerdict"] = async () => STUB_VERDICT,
): StubModel {
  return { requestVerdict: vi.fn(requestVerdict) };
}

/** Returns a model whose calls wait for resume, even after their abort signal fires. */
export function createPausedModel(): PausedModel {
  let resolveVerdict: (verdict: string) => void;
  const verdict = new Promise<string>((resolve) => {
    resolveVerdict = resolve;
  });
  const { requestVerdict } = createStubModel(() => verdict);

  return {
    requestVerdict,
    async waitForCalls(callCount) {
      await expect.poll(() => requestVerdict.mock.calls.length).toBe(callCount);
    },
    resume: () => resolveVerdict(STUB_VERDICT),
  };
}
