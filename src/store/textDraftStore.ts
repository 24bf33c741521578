import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { TextInputType } from "../lib/check";
import { createPersistOptions } from "./persistence";

/** A longer draft stays in memory only, because Android cannot read a value over about 2 MB. */
const MAX_STORED_DRAFT_LENGTH = 50_000;

const draftSchema = z
  .object({
    /** Changes with each edit, so that sending the same text again is not charged again. */
    checkId: z.string(),
    text: z.string().max(MAX_STORED_DRAFT_LENGTH),
  })
  .nullable()
  .catch(null);

type TextDraft = {
  checkId: string;
  text: string;
  /** The text that Paste, Clear or an incoming share replaced, for Undo. It is not persisted. */
  replacedText?: string;
};

type TextDraftState = Record<TextInputType, TextDraft | null> & {
  editText: (inputType: TextInputType, text: string) => void;
  replaceText: (inputType: TextInputType, text: string) => void;
  removeDraft: (inputType: TextInputType) => void;
};

export const useTextDraftStore = create<TextDraftState>()(
  persist(
    (setState, getState) => ({
      text: null,
      link: null,
      describe: null,
      editText: (inputType, text) => setState({ [inputType]: { checkId: randomUUID(), text } }),
      replaceText: (inputType, text) => {
        const replacedText = getState()[inputType]?.text;
        if (text !== replacedText) {
          setState({ [inputType]: { checkId: randomUUID(), text, replacedText } });
        }
      },
      removeDraft: (inputType) => setState({ [inputType]: null }),
    }),
    createPersistOptions(
      "textDrafts",
      z.object({ text: draftSchema, link: draftSchema, describe: draftSchema }),
    ),
  ),
);
