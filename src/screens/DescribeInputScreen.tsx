import { findTextInputProblem, MAX_DESCRIPTION_LENGTH } from "@scamlight/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import DraftActions from "../components/input/DraftActions";
import TextInputLayout from "../components/input/TextInputLayout";
import Notice from "../components/Notice";
import { useTextDraft } from "../hooks/useTextDraft";
import type { ScreenProps } from "../navigation/routes";

export default function DescribeInputScreen({ navigation }: ScreenProps<"DescribeInput">) {
  const { t } = useTranslation();
  const draft = useTextDraft("describe");
  const text = draft.text.trim();
  const problem = findTextInputProblem("describe", text);

  return (
    <TextInputLayout
      title={t("describe.title")}
      subtitle={t("describe.subtitle")}
      draft={draft}
      fieldProps={{
        "aria-label": t("describe.fieldLabel"),
        placeholder: t("describe.placeholder"),
        multiline: true,
      }}
      errorMessage={
        problem === "too_long"
          ? t("input.tooLong", { length: text.length, maxLength: MAX_DESCRIPTION_LENGTH })
          : null
      }
      hintMessage={problem === "too_short" ? t("describe.tooShort") : null}
      canSubmit={problem === null}
      onSubmit={() => draft.submitText(text)}
    >
      <DraftActions draft={draft} canPaste={false} />
      {text === "" && <Notice icon="mic" title={t("describe.dictationHint")} />}
      <View style={styles.liveCallNotice}>
        <Notice
          tone="suspicious"
          icon="call"
          title={t("describe.liveCallHint")}
          onPress={() => navigation.navigate("LiveCall")}
        />
      </View>
    </TextInputLayout>
  );
}

const styles = StyleSheet.create({
  liveCallNotice: { marginTop: "auto" },
});
