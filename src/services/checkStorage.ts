import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { checkSchema, type Check } from "../lib/check";
import { parseJson } from "../lib/parseJson";

/** Each check has its own key, because Android limits one value to about 2 MB. */
const KEY_PREFIX = "check:";
const SCHEMA_VERSION = 1;

const recordSchema = z.object({ version: z.literal(SCHEMA_VERSION), check: checkSchema });

/** Returns every valid record, in no particular order. An invalid record is left in storage. */
export async function readStoredChecks(): Promise<Check[]> {
  const entries = await AsyncStorage.multiGet(await listKeys());
  return entries.flatMap(([, json]) => parseJson(json, recordSchema)?.check ?? []);
}

export function writeStoredCheck(check: Check): Promise<void> {
  const json = JSON.stringify({ version: SCHEMA_VERSION, check });
  return AsyncStorage.setItem(KEY_PREFIX + check.id, json);
}

export function deleteStoredCheck(checkId: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + checkId);
}

export async function deleteAllStoredChecks(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys());
}

async function listKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}
