import { json, Router } from "express";
import { z } from "zod";

import { parseInput } from "../../../server/src/middleware/parseInput";
import { recognizeText } from "./textRecognitionEngine";

/** Recognition runs before the app resizes a picture, so the body can hold a full-size photo. */
const MAX_BODY_SIZE = "64mb";

const requestSchema = z.object({ imageBase64: z.string().min(1) });

/** The browser preview's stand-in for the phone's on-device text recognition. */
export function createTextRecognitionRouter(): Router {
  const router = Router();

  router.post("/dev/recognize-text", json({ limit: MAX_BODY_SIZE }), async (request, response) => {
    const { imageBase64 } = parseInput(requestSchema, request.body);

    response.json({ text: await recognizeText(Buffer.from(imageBase64, "base64")) });
  });

  return router;
}
