import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCheckHistory } from "../../hooks/useCheckHistory";
import type { Check } from "../../lib/check";
import {
  buildHistoryList,
  EMPTY_FILTER,
  filterChecks,
  type HistoryListItem,
} from "../../lib/historyList";
import type { AppNavigation } from "../../navigation/routes";
import { spacing } from "../../theme/tokens";
import Button from "../Button";
import ContentColumn from "../ContentColumn";
import Notice from "../Notice";
import ScreenTitle from "../ScreenTitle";
import StatusMessage from "../StatusMessage";
import Typography from "../Typography";
import HistoryFilters from "./HistoryFilters";
import HistoryRow from "./HistoryRow";

type HistoryListProps = { checks: Check[] };

const MAX_CHECK_COUNT_WITHOUT_FILTERS = 10;

export default function HistoryList({ checks }: HistoryListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<AppNavigation>();
  const { deleteCheck } = useCheckHistory();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [hasDeleteFailed, setHasDeleteFailed] = useState(false);

  // A filter in use stays visible when a deletion takes the count below the threshold.
  const hasFilters = checks.length > MAX_CHECK_COUNT_WITHOUT_FILTERS || filter !== EMPTY_FILTER;
  const items = useMemo(
    () => buildHistoryList(filterChecks(checks, filter), new Date()),
    [checks, filter],
  );

  function renderItem(item: HistoryListItem) {
    if (typeof item === "string") {
      return (
        <Typography role="heading" variant="bodyBold" isMuted style={styles.sectionHeading}>
          {t(`history.${item}`)}
        </Typography>
      );
    }
    return (
      <HistoryRow
        // FlashList reuses cells, and a swiped row must not pass its state to another check.
        key={item.id}
        check={item}
        onOpen={() =>
          navigation.navigate(item.status === "done" ? "Result" : "FailedCheck", {
            checkId: item.id,
          })
        }
        onDelete={() =>
          deleteCheck(item).then(
            () => setHasDeleteFailed(false),
            () => setHasDeleteFailed(true),
          )
        }
      />
    );
  }

  return (
    <>
      {hasDeleteFailed && (
        <ContentColumn>
          <Notice isAlert tone="scam" icon="alert-circle" title={t("deleteDialog.failed")} />
        </ContentColumn>
      )}
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => <ContentColumn>{renderItem(item)}</ContentColumn>}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.small }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ContentColumn style={styles.header}>
            <ScreenTitle title={t("history.title")} />
            {hasFilters && <HistoryFilters filter={filter} onChange={setFilter} />}
          </ContentColumn>
        }
        ListEmptyComponent={
          <ContentColumn style={styles.noMatch}>
            <StatusMessage
              icon="search"
              title={t("history.noMatchTitle")}
              detail={t("history.noMatchDetail")}
            />
            <Button
              variant="plain"
              label={t("history.showAll")}
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </ContentColumn>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingBottom: spacing.tiny },
  noMatch: { paddingTop: spacing.section },
  sectionHeading: { paddingBottom: spacing.medium, paddingTop: spacing.small },
});
