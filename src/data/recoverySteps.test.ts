import { getRecoverySteps } from "./recoverySteps";

describe("getRecoverySteps", () => {
  it("lists a step that two incidents share once", () => {
    const steps = getRecoverySteps(["gaveCardDetails", "sentMoney"]);

    expect(steps).toEqual(["callBank", "contactPaymentService", "endContact", "report"]);
  });

  it("orders steps by urgency, not by the order of selection", () => {
    const steps = getRecoverySteps(["openedLink", "allowedRemoteAccess"]);

    expect(steps.slice(0, 2)).toEqual(["disconnectDevice", "callBank"]);
  });
});
