import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import Button from "../Button";

type ReadAloudButtonProps = { text: string };

export default function ReadAloudButton({ text }: ReadAloudButtonProps) {
  const { t } = useTranslation();
  const { speech } = useServices();
  const [isSpeaking, setIsSpeaking] = useState(false);

  const stopSpeaking = useCallback(() => {
    speech.stopSpeaking();
    setIsSpeaking(false);
  }, [speech]);

  // The returned function runs when the screen loses focus.
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  function startSpeaking(): void {
    setIsSpeaking(true);
    speech.speakText(text, () => setIsSpeaking(false));
  }

  return isSpeaking ? (
    <Button
      variant="tinted"
      icon="stop-circle"
      label={t("result.stopReading")}
      onPress={stopSpeaking}
    />
  ) : (
    <Button
      variant="tinted"
      icon="volume-high"
      label={t("result.readAloud")}
      onPress={startSpeaking}
    />
  );
}
