import { isImageInputType } from "@scamlight/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRegion } from "../../hooks/useRegion";
import type { DoneCheck } from "../../lib/check";
import { describeCheckDetails } from "../../lib/resultText";
import { truncateText } from "../../lib/truncateText";
import { inputTypeIcons } from "../../theme/icons";
import { useAppTheme } from "../../theme/useAppTheme";
import Card from "../Card";
import IconBadge from "../IconBadge";
import TextButton from "../TextButton";
import Thumbnail from "../Thumbnail";
import Typography from "../Typography";
import HighlightedText from "./HighlightedText";

type CheckedContentCardProps = {
  check: DoneCheck;
  /** The full text, which only a fresh result has. check.highlightRanges are offsets into it. */
  checkedText: string | null;
};

const COLLAPSED_TEXT_LENGTH = 420;

export default function CheckedContentCard({ check, checkedText }: CheckedContentCardProps) {
  const { t } = useTranslation();
  const { textStyles, tints } = useAppTheme();
  const { formatLocale } = useRegion();
  const [isExpanded, setIsExpanded] = useState(false);

  const sourceText = checkedText ?? check.snippet;
  // Recognised text has a line break wherever the picture does. A space keeps the offsets valid.
  const text = isImageInputType(check.inputType) ? sourceText.replace(/\n/g, " ") : sourceText;
  const visibleText = isExpanded ? text : truncateText(text, COLLAPSED_TEXT_LENGTH);
  const isLink = check.inputType === "link";

  return (
    <Card title={t("result.checkedContent")}>
      {check.thumbnailPath !== null && (
        <Thumbnail
          path={check.thumbnailPath}
          size={112}
          fallback={<IconBadge icon={inputTypeIcons[check.inputType]} colorPair={tints.neutral} />}
        />
      )}
      {text !== "" && (
        <HighlightedText
          variant={isLink ? "linkCaption" : "body"}
          text={visibleText}
          ranges={checkedText === null ? [] : check.highlightRanges}
          highlightColors={tints[check.verdict]}
          highlightFontFamily={isLink ? undefined : textStyles.bodyBold.fontFamily}
        />
      )}
      {visibleText !== text && (
        <TextButton
          icon="chevron-down"
          label={t("result.showAll")}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Typography variant="caption" isMuted>
        {describeCheckDetails(check, formatLocale, t)}
      </Typography>
    </Card>
  );
}
