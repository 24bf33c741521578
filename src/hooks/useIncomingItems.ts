import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { parseSharedPayloads, type IncomingItem } from "../lib/incomingItem";
import type { AppNavigation } from "../navigation/routes";
import { useImageDraftStore } from "../store/imageDraftStore";
import { useTextDraftStore } from "../store/textDraftStore";
import { useForegroundEffect } from "./useForegroundEffect";
import { useLoadImageDraft } from "./useLoadImageDraft";
import { useOpenInput } from "./useOpenInput";
import { useServices } from "./useServices";

/**
 * Fills in and opens the input screen for an item that another app shared, or for an image that
 * was picked while Android destroyed the activity. It never submits the item.
 */
export function useIncomingItems(): void {
  const { appLinks, imagePicker, incomingShare } = useServices();
  const navigation = useNavigation<AppNavigation>();
  const loadImageDraft = useLoadImageDraft();
  const openInput = useOpenInput();
  // One share raises both a URL event and a foreground event.
  const isOpeningShare = useRef(false);

  async function openItem(item: IncomingItem): Promise<void> {
    navigation.popTo("Home");
    openInput(item.inputType);
    if ("text" in item) {
      useTextDraftStore.getState().replaceText(item.inputType, item.text);
    } else {
      await loadImageDraft(item.inputType, item.image);
    }
  }

  async function openSharedItem(): Promise<void> {
    const item = parseSharedPayloads(incomingShare.getPayloads());
    if (item !== null && !isOpeningShare.current) {
      isOpeningShare.current = true;
      await openItem(item);
      incomingShare.clearPayloads();
      isOpeningShare.current = false;
    }
  }

  const handleUrl = useEffectEvent(openSharedItem);
  const openPendingImage = useEffectEvent(async () => {
    const image = await imagePicker.getPendingImage();
    if (image !== null) {
      await openItem({ inputType: useImageDraftStore.getState().pickerInputType, image });
    }
  });

  useForegroundEffect(openSharedItem);
  useEffect(() => {
    void openPendingImage();
    return appLinks.addUrlListener(() => handleUrl());
  }, [appLinks]);
}
