/** Sends the image at uri to the dev server, which reads it with Tesseract. */
export async function recognizeTextOnServer(devApiUrl: string, uri: string): Promise<string> {
  const imageResponse = await fetch(uri);
  const imageBase64 = await encodeBase64(await imageResponse.blob());

  const response = await fetch(`${devApiUrl}/dev/recognize-text`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ imageBase64 }),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/recognize-text returned status ${response.status}.`);
  }
  const { text } = await response.json();
  return text;
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?,/, ""));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
