import { screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { createFakeServices } from "../testing/fakeServices";
import { SCAM_TEXT } from "../testing/fixtures";
import { checkText, enterText, pressButtons, renderApp } from "../testing/renderApp";

describe("LinkInputScreen", () => {
  it("adds https:// to a link without a scheme", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await checkText("Link", "examp1e-bank.com");

    expect(services.apiClient.analyzeItem.mock.calls[0][0].text).toBe("https://examp1e-bank.com");
  });

  it("shows no error while an address is half typed", async () => {
    await renderApp();

    await enterText("Link", "payp");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it.each([
    ["paypal", /doesn't look like a web address/],
    ["help@bank.example", /This is an email address/],
    ["555-555-0123", /This is a phone number/],
    ["javascript:void(0)", /isn't a link to a website/],
  ])("names the problem with %s", async (input, expectedMessage) => {
    await renderApp();

    await checkText("Link", input);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("sends nothing for input that is not a link", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await checkText("Link", "paypal");

    expect(services.apiClient.analyzeItem).not.toHaveBeenCalled();
  });

  it("names the problem with an address that only the server refuses", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("invalid_request"));
    await renderApp(services);

    await checkText("Link", "Mr.Smith");

    expect(screen.getByRole("alert")).toHaveTextContent(/doesn't look like a web address/);
  });

  it("moves a whole message to the Text screen on request", async () => {
    await renderApp();
    await enterText("Link", SCAM_TEXT);

    await pressButtons("Check it as a message");

    expect(screen.getByLabelText("Message to check")).toHaveDisplayValue(SCAM_TEXT);
  });
});
