import { create } from "zustand";

/** The errors after which the user returns to their input, and no failed check is recorded. */
export const REJECTION_REASONS = [
  "offline",
  "rate_limited",
  "unreadable_image",
  "invalid_request",
  "payload_too_large",
] as const;

export type RejectionReason = (typeof REJECTION_REASONS)[number];

type Rejection = { checkId: string; reason: RejectionReason };

type RejectionState = {
  /** Why the latest submission was not checked. Editing a draft changes its checkId. */
  rejection: Rejection | null;
  setRejection: (rejection: Rejection | null) => void;
};

export const useRejectionStore = create<RejectionState>()((setState) => ({
  rejection: null,
  setRejection: (rejection) => setState({ rejection }),
}));

export function useRejectionReason(checkId: string | undefined): RejectionReason | null {
  return useRejectionStore(({ rejection }) =>
    rejection !== null && rejection.checkId === checkId ? rejection.reason : null,
  );
}
