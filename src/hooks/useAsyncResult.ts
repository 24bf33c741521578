import { useEffect, useEffectEvent, useState } from "react";

type AsyncState<Value> = { status: "loading" | "failed" } | { status: "done"; value: Value };

export type AsyncResult<Value> = AsyncState<Value> & { retry: () => void };

/** Calls load on mount, and again on each retry. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: "loading" });
  const startLoading = useEffectEvent(load);
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (isLoading) {
      startLoading().then(
        (value) => setState({ status: "done", value }),
        () => setState({ status: "failed" }),
      );
    }
  }, [isLoading]);

  return { ...state, retry: () => setState({ status: "loading" }) };
}
