import { findTextInputProblem, MAX_TEXT_LENGTH } from "@scamlight/contract";
import { useTranslation } from "react-i18next";

import DraftActions from "../components/input/DraftActions";
import TextInputLayout from "../components/input/TextInputLayout";
import { useTextDraft } from "../hooks/useTextDraft";

export default function MessageInputScreen() {
  const { t } = useTranslation();
  const draft = useTextDraft("text");
  const text = draft.text.trim();
  const problem = findTextInputProblem("text", text);

  return (
    <TextInputLayout
      title={t("text.title")}
      subtitle={t("text.subtitle")}
      draft={draft}
      // Autocorrect would hide the misspellings that give a scam away.
      fieldProps={{
        "aria-label": t("text.fieldLabel"),
        placeholder: t("text.placeholder"),
        multiline: true,
        autoCorrect: false,
      }}
      errorMessage={
        problem === "too_long"
          ? t("input.tooLong", { length: text.length, maxLength: MAX_TEXT_LENGTH })
          : null
      }
      canSubmit={problem === null}
      onSubmit={() => draft.submitText(text)}
    >
      <DraftActions draft={draft} canPaste />
    </TextInputLayout>
  );
}
