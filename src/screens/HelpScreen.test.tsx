import { screen } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { getButton, pressButtons, pressControl, renderApp } from "../testing/renderApp";

async function openHelp(regionCode = "GB"): Promise<FakeServices> {
  const services = createFakeServices({ freeChecksUsed: 5 });
  services.system.getLocale.mockReturnValue({ languageCode: "en", regionCode });
  await renderApp(services);
  await pressButtons(/Need help right now/);
  return services;
}

async function openStepsForSentMoney(): Promise<void> {
  await pressControl("checkbox", "I sent money");
  await pressButtons("Show me what to do");
}

describe("Help", () => {
  it("disables the steps until something is chosen", async () => {
    await openHelp();

    expect(getButton("Show me what to do")).toBeDisabled();
  });

  it("tells someone on a call to hang up", async () => {
    await openHelp();

    await pressButtons("They are on the phone now");

    expect(screen.getByText("Hang up now")).toBeOnTheScreen();
  });

  it("puts the bank first for someone who sent money", async () => {
    await openHelp();

    await openStepsForSentMoney();

    expect(screen.getByLabelText("1. Call your bank")).toBeOnTheScreen();
  });

  it("warns about recovery scams", async () => {
    await openHelp();

    await openStepsForSentMoney();

    expect(screen.getByText(/get your money back for a fee/)).toBeOnTheScreen();
  });

  it("dials the bank line of the phone's region", async () => {
    const { system } = await openHelp("SG");
    await openStepsForSentMoney();

    await pressButtons("Call 1799");

    expect(system.dialNumber).toHaveBeenCalledWith("1799");
  });

  it("gives the number to dial on a device that cannot call", async () => {
    const { system } = await openHelp();
    system.dialNumber.mockRejectedValue(new Error("No dialler."));
    await openStepsForSentMoney();

    await pressButtons("Call 159");

    expect(screen.getByText(/Dial 159 on any phone/)).toBeOnTheScreen();
  });

  it("has no call button in a country outside the directory", async () => {
    await openHelp("FR");

    await openStepsForSentMoney();

    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });

  it("updates the contacts when the country is changed", async () => {
    await openHelp();
    await openStepsForSentMoney();

    await pressButtons(/Change country/);
    await pressControl("radio", "India");

    expect(getButton("Call 1930")).toBeOnTheScreen();
  });
});
