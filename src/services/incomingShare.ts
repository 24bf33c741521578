import { clearSharedPayloads, getSharedPayloads, type SharePayload } from "expo-sharing";

export type IncomingShare = {
  getPayloads: () => SharePayload[];
  /** Also deletes the cached copy of a shared image. */
  clearPayloads: () => void;
};

export const incomingShare: IncomingShare = {
  getPayloads: getSharedPayloads,
  clearPayloads: clearSharedPayloads,
};
