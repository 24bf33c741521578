import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { readStoredChecks } from "../services/checkStorage";
import { createFakeServices } from "../testing/fakeServices";
import { createDoneCheck } from "../testing/fixtures";
import {
  advanceTime,
  getButton,
  getField,
  pressButtons,
  pressControl,
  renderApp,
} from "../testing/renderApp";

/** Check 0 is the newest. Every third check is Legit. */
function createChecks(checkCount: number) {
  return Array.from({ length: checkCount }, (_, index) =>
    createDoneCheck({
      id: `check-${index}`,
      snippet: `Snippet ${index}`,
      verdict: index % 3 === 0 ? "legit" : "scam",
      createdAt: new Date(2027, 0, 8 - index, 9, 38).toISOString(),
    }),
  );
}

async function openHistory(checks: Parameters<typeof renderApp>[1]): Promise<void> {
  await renderApp(createFakeServices({ freeChecksUsed: 3 }), checks);
  await pressButtons("History");
}

function getSnippets(): string[] {
  return screen.getAllByText(/^Snippet/).map((text) => text.props.children);
}

describe("HistoryScreen", () => {
  it("links to Home from the empty state", async () => {
    await openHistory([]);

    await pressButtons("Check something");

    expect(screen.getByText("What would you like to check?")).toBeOnTheScreen();
  });

  it("lists the newest check first", async () => {
    await openHistory(createChecks(3).reverse());

    expect(getSnippets()).toEqual(["Snippet 0", "Snippet 1", "Snippet 2"]);
  });

  it("gives a screen reader the whole row as one label", async () => {
    await openHistory(createChecks(2));

    expect(getButton("Scam. Text · 7 Jan. Snippet 1")).toBeOnTheScreen();
  });

  it("shows the thumbnail of an image check", async () => {
    await openHistory([createDoneCheck({ inputType: "photo", thumbnailPath: "a-thumbnail" })]);

    expect(screen.getByTestId("thumbnail")).toBeOnTheScreen();
  });

  it("deletes one check through the screen-reader action", async () => {
    await openHistory(createChecks(3));

    fireEvent(getButton(/Snippet 1/), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await advanceTime();

    expect(getSnippets()).toEqual(["Snippet 0", "Snippet 2"]);
  });

  it("keeps every check when Delete all is cancelled", async () => {
    await openHistory(createChecks(3));

    await pressButtons("Delete all", "Cancel");

    expect(await readStoredChecks()).toHaveLength(3);
  });

  it("deletes every check when Delete all is confirmed", async () => {
    await openHistory(createChecks(3));

    await pressButtons("Delete all", "Delete everything");

    expect(await readStoredChecks()).toEqual([]);
  });

  it("leaves the quota unchanged after Delete all", async () => {
    await openHistory(createChecks(3));

    await pressButtons("Delete all", "Delete everything", "Back");

    expect(screen.getByText("2 free checks left")).toBeOnTheScreen();
  });

  it("loads the checks on Retry after a storage error", async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("Disk error."));
    await openHistory(createChecks(1));

    await pressButtons("Retry");

    expect(getSnippets()).toEqual(["Snippet 0"]);
  });
});

describe("History filters", () => {
  it("are hidden with ten checks", async () => {
    await openHistory(createChecks(10));

    expect(screen.queryByLabelText("Search checks")).toBeNull();
  });

  it("narrow the list by search text", async () => {
    await openHistory(createChecks(11));

    fireEvent.changeText(getField(), "snippet 7");
    await advanceTime();

    expect(getSnippets()).toEqual(["Snippet 7"]);
  });

  it("narrow the list by verdict", async () => {
    await openHistory(createChecks(11));

    await pressControl("radio", "Legit");

    expect(getSnippets().sort()).toEqual(["Snippet 0", "Snippet 3", "Snippet 6", "Snippet 9"]);
  });

  it("say so when nothing matches", async () => {
    await openHistory(createChecks(11));

    await pressControl("radio", "Suspicious");

    expect(screen.getByText("No checks match")).toBeOnTheScreen();
  });
});
