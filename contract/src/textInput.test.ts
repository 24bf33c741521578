import { describe, expect, it } from "vitest";

import { findTextInputProblem } from "./textInput";

describe("findTextInputProblem", () => {
  it("accepts a message of exactly the maximum length", () => {
    expect(findTextInputProblem("text", "a".repeat(5000))).toBeNull();
  });

  it("rejects a message one character over the maximum length", () => {
    expect(findTextInputProblem("text", "a".repeat(5001))).toBe("too_long");
  });

  it("does not count a trailing newline towards the maximum length", () => {
    expect(findTextInputProblem("text", `${"a".repeat(5000)}\r\n`)).toBeNull();
  });

  it("treats invisible characters as empty input", () => {
    expect(findTextInputProblem("text", " \u200B\n\uFEFF")).toBe("empty");
  });

  it("rejects a description under ten characters", () => {
    expect(findTextInputProblem("describe", "  a call   ")).toBe("too_short");
  });

  it("rejects a description over 3,000 characters", () => {
    expect(findTextInputProblem("describe", "a".repeat(3001))).toBe("too_long");
  });
});
