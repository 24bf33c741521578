import { randomUUID } from "node:crypto";

import type { Entitlement, Quota } from "@scamlight/contract";
import axios from "axios";

import { API_URL } from "./addresses";

type StoreSettings = {
  nextOutcome?: "canceled" | "pending" | "failed";
  isAvailable?: boolean;
  isTrialEligible?: boolean;
};

/** Sets and reads the dev server's state for the install and the store account of one test. */
export class DevServerClient {
  readonly installId = randomUUID();
  readonly storeAccountId = randomUUID();
  private readonly http = axios.create({ baseURL: API_URL, proxy: false });

  async getQuota(): Promise<Quota> {
    const headers = { "X-Install-Id": this.installId };
    const response = await this.http.get(`/quota/${this.installId}`, { headers });
    return response.data;
  }

  async setFreeChecksUsed(freeChecksUsed: number): Promise<void> {
    await this.http.put("/dev/quota", { installId: this.installId, freeChecksUsed });
  }

  async setScenario(scenario: string): Promise<void> {
    await this.http.put("/dev/scenario", { scenario });
  }

  async configureStore(settings: StoreSettings): Promise<void> {
    await this.http.post("/dev/store/settings", {
      storeAccountId: this.storeAccountId,
      ...settings,
    });
  }

  async setSubscriptionState(state: Entitlement["state"]): Promise<void> {
    await this.http.post("/dev/store/subscription", { storeAccountId: this.storeAccountId, state });
  }

  async approvePurchase(): Promise<void> {
    await this.http.post("/dev/store/approve", { storeAccountId: this.storeAccountId });
  }
}
