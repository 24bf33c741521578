/** Valid model output, as raw JSON text. */
export const STUB_VERDICT = JSON.stringify({
  verdict: "scam",
  confidence: 94,
  explanation: "The message claims to be from a parcel company but asks for a fee.",
  redFlags: ["Urgent deadline", "Mismatched link domain"],
  nextSteps: ["Do not tap the link", "Delete the message"],
});

/** The body with which a chat completions endpoint returns STUB_VERDICT. */
export const STUB_COMPLETION = JSON.stringify({
  choices: [{ finish_reason: "stop", message: { role: "assistant", content: STUB_VERDICT } }],
});
