import { CONTACT_DIRECTORY } from "@scamlight/contract";

type DirectoryEntry = { phoneNumber?: string; website?: string; emailAddress?: string };

const DIRECTORY_ENTRIES = Object.values(CONTACT_DIRECTORY).flatMap((contacts) =>
  Object.values<DirectoryEntry>(contacts),
);

export const LISTED_PHONE_NUMBERS = DIRECTORY_ENTRIES.flatMap((entry) => entry.phoneNumber ?? []);
export const LISTED_WEBSITES = DIRECTORY_ENTRIES.flatMap((entry) => entry.website ?? []);
export const LISTED_EMAIL_ADDRESSES = DIRECTORY_ENTRIES.flatMap(
  (entry) => entry.emailAddress ?? [],
);
