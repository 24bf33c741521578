import { createHash } from "node:crypto";

import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** One subscriber controls a whole IPv6 /64. An IPv4 address is shorter, so all of it counts. */
const NETWORK_PREFIX_BYTES = 8;

/** Returns the hex SHA-256 hash that stands for the client's IP address in rate limits. */
export function hashClientAddress({ ip = "" }: Request): string {
  const network = ipaddr.isValid(ip)
    ? ipaddr.process(ip).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join(".")
    : ip;
  return createHash("sha256").update(network).digest("hex");
}
