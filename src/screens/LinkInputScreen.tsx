import { parseLinkInput } from "@scamlight/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DraftActions from "../components/input/DraftActions";
import TextInputLayout from "../components/input/TextInputLayout";
import Notice from "../components/Notice";
import { useTextDraft } from "../hooks/useTextDraft";
import type { ScreenProps } from "../navigation/routes";
import { useTextDraftStore } from "../store/textDraftStore";

export default function LinkInputScreen({ navigation }: ScreenProps<"LinkInput">) {
  const { t } = useTranslation();
  const draft = useTextDraft("link");
  const [lastSubmittedText, setLastSubmittedText] = useState<string | null>(null);

  const parsedLink = parseLinkInput(draft.text);
  // Only the server knows the list of address endings, so it can refuse what the app accepts.
  const serverProblem = draft.rejectionReason === "invalid_request" ? "not_a_link" : null;
  const problem = parsedLink.isValid ? serverProblem : parsedLink.problem;
  const isMessage = problem === "message";
  // A half-typed address is not an error, so the problem is named only after Check is pressed.
  const isErrorVisible =
    problem !== null && problem !== "empty" && !isMessage && draft.text === lastSubmittedText;

  function submitLink(): void {
    setLastSubmittedText(draft.text);
    if (parsedLink.isValid) {
      draft.submitText(parsedLink.link);
    }
  }

  function moveToMessageInput(): void {
    const { replaceText, removeDraft } = useTextDraftStore.getState();
    replaceText("text", draft.text);
    removeDraft("link");
    navigation.replace("MessageInput");
  }

  return (
    <TextInputLayout
      title={t("link.title")}
      subtitle={t("link.subtitle")}
      draft={serverProblem === null ? draft : { ...draft, rejectionReason: null }}
      fieldProps={{
        "aria-label": t("link.fieldLabel"),
        placeholder: t("link.placeholder"),
        variant: "link",
        autoCapitalize: "none",
        autoComplete: "off",
        autoCorrect: false,
        enterKeyHint: "done",
        inputMode: "url",
        onSubmitEditing: submitLink,
      }}
      errorMessage={isErrorVisible ? t(`link.problems.${problem}`) : null}
      hintMessage={isMessage ? t("link.looksLikeMessage") : null}
      submitLabel={isMessage ? t("link.checkAsMessage") : undefined}
      canSubmit={problem !== "empty"}
      onSubmit={isMessage ? moveToMessageInput : submitLink}
    >
      <DraftActions draft={draft} canPaste />
      <Notice icon="lock-closed" title={t("link.neverOpened")} />
    </TextInputLayout>
  );
}
