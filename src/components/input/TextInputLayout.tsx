import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { useFieldLayout } from "../../hooks/useFieldLayout";
import type { TextDraftEditor } from "../../hooks/useTextDraft";
import BackButton from "../BackButton";
import Button from "../Button";
import HelpButton from "../HelpButton";
import ScreenContainer from "../ScreenContainer";
import ScreenTitle from "../ScreenTitle";
import TextField, { type TextFieldProps } from "../TextField";
import FieldMessage from "./FieldMessage";
import RejectionNotice from "./RejectionNotice";

type TextInputLayoutProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  draft: TextDraftEditor;
  fieldProps: TextFieldProps;
  errorMessage: string | null;
  hintMessage?: string | null;
  submitLabel?: string;
  canSubmit: boolean;
  onSubmit: () => void;
}>;

/** The frame of the Text, Link and Describe screens. children follow the field. */
export default function TextInputLayout({
  title,
  subtitle,
  draft,
  fieldProps,
  errorMessage,
  hintMessage = null,
  submitLabel,
  canSubmit,
  onSubmit,
  children,
}: TextInputLayoutProps) {
  const { t } = useTranslation();
  const { isKeyboardVisible, isTitleVisible, multilineFieldHeight } = useFieldLayout();
  const message = draft.isClipboardEmpty
    ? t("input.emptyClipboard")
    : (errorMessage ?? hintMessage);

  return (
    <ScreenContainer
      navigationBar={
        <>
          <BackButton />
          {draft.rejectionReason !== null && <HelpButton />}
        </>
      }
      notice={
        !isKeyboardVisible &&
        draft.rejectionReason !== null && <RejectionNotice reason={draft.rejectionReason} />
      }
      isFooterAlwaysFixed
      footer={
        <Button
          icon="search"
          label={submitLabel ?? t("input.check")}
          isDisabled={!canSubmit}
          onPress={onSubmit}
        />
      }
    >
      {isTitleVisible && <ScreenTitle title={title} subtitle={subtitle} />}
      <TextField
        {...fieldProps}
        value={draft.text}
        onChangeText={draft.editText}
        isInvalid={errorMessage !== null}
        style={fieldProps.multiline && { height: multilineFieldHeight }}
      />
      {message !== null && <FieldMessage message={message} isError={message === errorMessage} />}
      {children}
    </ScreenContainer>
  );
}
