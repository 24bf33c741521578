import { useEffect } from "react";

import { parseCampaign } from "../lib/campaign";
import type { AppLinks } from "../services/appLinks";
import { useAnalyticsStore } from "../store/analyticsStore";
import { useInstallStore } from "../store/installStore";
import { useServices } from "./useServices";

/** Records the first campaign that installed or opened the app. It is sent only with events. */
export function useCampaignAttribution(): void {
  const { appLinks } = useServices();

  useEffect(() => {
    void recordLaunchCampaign(appLinks);
    return appLinks.addUrlListener(recordCampaignOfLink);
  }, [appLinks]);
}

async function recordLaunchCampaign(appLinks: AppLinks): Promise<void> {
  if (!useInstallStore.getState().onboardingDone) {
    // The call rejects on an Android phone without Google Play.
    recordCampaignOfLink(await appLinks.getInstallReferrer().catch(() => null));
  }
  recordCampaignOfLink(await appLinks.getLaunchUrl());
}

function recordCampaignOfLink(urlOrQuery: string | null): void {
  const campaign = parseCampaign(urlOrQuery ?? "");
  if (campaign !== null) {
    useAnalyticsStore.getState().recordCampaign(campaign);
  }
}
