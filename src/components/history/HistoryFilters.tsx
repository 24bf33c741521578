import { verdictSchema } from "@scamlight/contract";
import { useTranslation } from "react-i18next";

import type { HistoryFilter } from "../../lib/historyList";
import SegmentedControl from "../SegmentedControl";
import TextField from "../TextField";

type HistoryFiltersProps = { filter: HistoryFilter; onChange: (filter: HistoryFilter) => void };

const VERDICT_OPTIONS = ["all", ...verdictSchema.options] as const;

export default function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        aria-label={t("history.search")}
        placeholder={t("history.search")}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <SegmentedControl
        label={t("history.filterLabel")}
        options={VERDICT_OPTIONS}
        selectedOption={filter.verdict}
        getOptionLabel={(verdict) =>
          verdict === "all" ? t("history.allVerdicts") : t(`verdict.${verdict}`)
        }
        onSelect={(verdict) => onChange({ ...filter, verdict })}
      />
    </>
  );
}
