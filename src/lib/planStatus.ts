import { getAccessEnd, hasPaidAccess, type Entitlement } from "@scamlight/contract";
import type { TFunction } from "i18next";

import { formatDay } from "./formatting";

type PlanStatusInput = {
  entitlement: Entitlement;
  freeChecksLeft: number;
  now: Date;
  locale: string;
};

export function describePlanStatus(
  { entitlement, freeChecksLeft, now, locale }: PlanStatusInput,
  t: TFunction,
): { title: string; detail: string } {
  const { plan, state } = entitlement;
  const accessEnd = getAccessEnd(entitlement);
  const freeChecksText = t("quota.freeChecksLeft", { count: freeChecksLeft });

  if (plan === "none" || state === "none") {
    return { title: t("planStatus.none"), detail: freeChecksText };
  }
  if (state === "expired" || accessEnd === null || !hasPaidAccess(entitlement, now)) {
    return { title: t("planStatus.expired"), detail: freeChecksText };
  }
  return {
    title: t(`planStatus.${plan}`),
    detail: t(`planStatus.${state}`, { date: formatDay(accessEnd, now, locale) }),
  };
}
