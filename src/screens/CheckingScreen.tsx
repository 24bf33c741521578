import { CommonActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../components/Button";
import CheckingSpinner from "../components/illustrations/CheckingSpinner";
import Notice from "../components/Notice";
import ScreenContainer from "../components/ScreenContainer";
import Typography from "../components/Typography";
import { useSubmitCheck } from "../hooks/useSubmitCheck";
import type { RouteParams, ScreenProps } from "../navigation/routes";
import { spacing } from "../theme/tokens";

/** Runs one check while it is mounted. Leaving the screen in any way cancels the request. */
export default function CheckingScreen({ navigation, route }: ScreenProps<"Checking">) {
  const { t } = useTranslation();
  const submitCheck = useSubmitCheck();
  const { checkId, text } = route.params;

  /** Leaves only Home beneath the result, so that going back never returns to this screen. */
  function openResult(params: RouteParams["Result"]): void {
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { name: "Home", key: routes[0]?.key },
          { name: "Result", params },
        ],
      }),
    );
  }

  const runCheck = useEffectEvent(async (cancelSignal: AbortSignal) => {
    const outcome = await submitCheck(route.params, cancelSignal);
    if (cancelSignal.aborted) {
      return;
    }

    switch (outcome.status) {
      case "done":
        return openResult({ checkId, fresh: { checkedText: text, isSaved: outcome.isSaved } });
      case "failed":
        return navigation.popTo("FailedCheck", { checkId });
      case "quotaExceeded":
        return navigation.replace("Paywall");
      case "notChecked":
        return navigation.goBack();
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    void runCheck(abortController.signal);
    return () => abortController.abort();
  }, []);

  return (
    <ScreenContainer
      isFooterAlwaysFixed
      footer={<Button variant="plain" label={t("common.cancel")} onPress={navigation.goBack} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={`${t("checking.title")} ${t("checking.detail")}`}
        style={styles.progress}
      >
        <CheckingSpinner />
        <Typography variant="title" isCentered style={styles.title}>
          {t("checking.title")}
        </Typography>
        <Typography isMuted isCentered>
          {t("checking.detail")}
        </Typography>
      </View>
      <Notice icon="bulb" title={t("checking.tip")} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.tiny,
    justifyContent: "center",
    paddingVertical: spacing.large,
  },
  title: { marginTop: spacing.medium },
});
