import AsyncStorage from "@react-native-async-storage/async-storage";

import { createDoneCheck } from "../testing/fixtures";
import { deleteAllStoredChecks, readStoredChecks, writeStoredCheck } from "./checkStorage";

const UNREADABLE_RECORDS = ["{not json", '{"version":1,"check":{"id":7}}', '{"version":99}'];

beforeEach(() => AsyncStorage.clear());

describe("checkStorage", () => {
  it.each(UNREADABLE_RECORDS)("reads the other checks beside the record %s", async (json) => {
    await AsyncStorage.setItem("check:unreadable", json);
    await writeStoredCheck(createDoneCheck());

    expect(await readStoredChecks()).toEqual([createDoneCheck()]);
  });

  it("leaves an unreadable record in storage", async () => {
    await AsyncStorage.setItem("check:unreadable", "{not json");

    await readStoredChecks();

    expect(await AsyncStorage.getItem("check:unreadable")).toBe("{not json");
  });

  it("deletes only check records", async () => {
    await AsyncStorage.setItem("quota", "{}");
    await writeStoredCheck(createDoneCheck());

    await deleteAllStoredChecks();

    expect(await AsyncStorage.getAllKeys()).toEqual(["quota"]);
  });
});
