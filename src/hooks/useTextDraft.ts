import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import type { TextInputType } from "../lib/check";
import type { AppNavigation } from "../navigation/routes";
import { useRejectionReason, type RejectionReason } from "../store/rejectionStore";
import { useTextDraftStore } from "../store/textDraftStore";
import { useServices } from "./useServices";

export type TextDraftEditor = {
  text: string;
  rejectionReason: RejectionReason | null;
  isClipboardEmpty: boolean;
  canUndo: boolean;
  editText: (text: string) => void;
  pasteText: () => Promise<void>;
  clearText: () => void;
  undoReplacement: () => void;
  /** Opens Checking. submittedText is the draft's text, or its normalised form. */
  submitText: (submittedText: string) => void;
};

export function useTextDraft(inputType: TextInputType): TextDraftEditor {
  const { clipboard } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const draft = useTextDraftStore((state) => state[inputType]);
  const replaceText = useTextDraftStore((state) => state.replaceText);
  const rejectionReason = useRejectionReason(draft?.checkId);
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const replacedText = draft?.replacedText ?? "";

  function editText(text: string): void {
    setIsClipboardEmpty(false);
    useTextDraftStore.getState().editText(inputType, text);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = (await clipboard.readText().catch(() => "")).trim();
    setIsClipboardEmpty(clipboardText === "");
    if (clipboardText !== "") {
      replaceText(inputType, clipboardText);
    }
  }

  function submitText(submittedText: string): void {
    if (draft !== null) {
      Keyboard.dismiss();
      navigation.navigate("Checking", {
        checkId: draft.checkId,
        inputType,
        text: submittedText,
        imageBase64: null,
        thumbnailBase64: null,
      });
    }
  }

  return {
    text: draft?.text ?? "",
    rejectionReason,
    isClipboardEmpty,
    canUndo: replacedText !== "",
    editText,
    pasteText,
    clearText: () => replaceText(inputType, ""),
    undoReplacement: () => editText(replacedText),
    submitText,
  };
}
