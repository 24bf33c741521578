import { getThumbnailPath, getUploadPath, type Check, type Submission } from "../lib/check";
import {
  deleteAllStoredChecks,
  deleteStoredCheck,
  readStoredChecks,
  writeStoredCheck,
} from "../services/checkStorage";
import type { ImageFiles } from "../services/imageFiles";
import { useHistoryStore } from "../store/historyStore";
import { removeAllDrafts, removeDraftOfCheck } from "../store/removeDrafts";
import { useServices } from "./useServices";

type CheckHistory = {
  loadChecks: () => Promise<void>;
  /** Resolves to false if storage fails. The check is then held in memory only. */
  saveCheck: (check: Check, submission: Submission) => Promise<boolean>;
  /** Deletes the record and its files, but not the draft that it was made from. */
  discardCheck: (checkId: string) => Promise<void>;
  deleteCheck: (check: Check) => Promise<void>;
  deleteAllChecks: () => Promise<void>;
};

/** Keeps the stored records, their image files and the history store in step. */
export function useCheckHistory(): CheckHistory {
  const { imageFiles } = useServices();

  async function loadChecks(): Promise<void> {
    if (!useHistoryStore.getState().isLoaded) {
      useHistoryStore.getState().addStoredChecks(await readStoredChecks());
    }
  }

  async function saveCheck(check: Check, submission: Submission): Promise<boolean> {
    useHistoryStore.getState().putCheck(check);
    try {
      await writeStoredCheck(check);
      updateImageFiles(imageFiles, check, submission);
      return true;
    } catch {
      return false;
    }
  }

  async function discardCheck(checkId: string): Promise<void> {
    imageFiles.deleteFile(getUploadPath(checkId));
    imageFiles.deleteFile(getThumbnailPath(checkId));
    await deleteStoredCheck(checkId);
    useHistoryStore.getState().removeCheck(checkId);
  }

  async function deleteCheck(check: Check): Promise<void> {
    await discardCheck(check.id);
    removeDraftOfCheck(check);
  }

  async function deleteAllChecks(): Promise<void> {
    imageFiles.deleteAllFiles();
    await deleteAllStoredChecks();
    useHistoryStore.getState().removeAllChecks();
    removeAllDrafts();
  }

  return { loadChecks, saveCheck, discardCheck, deleteCheck, deleteAllChecks };
}

function updateImageFiles(
  imageFiles: ImageFiles,
  check: Check,
  { imageBase64, thumbnailBase64 }: Submission,
): void {
  if (check.status === "pending" && imageBase64 !== null && thumbnailBase64 !== null) {
    imageFiles.writeBase64(getThumbnailPath(check.id), thumbnailBase64);
    imageFiles.writeBase64(getUploadPath(check.id), imageBase64);
  }
  if (check.status === "done" && imageBase64 !== null) {
    imageFiles.deleteFile(getUploadPath(check.id));
  }
}
