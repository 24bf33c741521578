import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "../hooks/useServices";
import { radii } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

type ThumbnailProps = {
  path: string;
  size: number;
  /** Shown when the system has purged the file. */
  fallback: ReactNode;
};

export default function Thumbnail({ path, size, fallback }: ThumbnailProps) {
  const { colors } = useAppTheme();
  const { imageFiles } = useServices();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return fallback;
  }
  return (
    <Image
      testID="thumbnail"
      source={{ uri: imageFiles.getUri(path) }}
      // A cached copy on disk would outlive the deletion of the check.
      cachePolicy="none"
      contentPosition="top"
      onError={() => setIsMissing(true)}
      style={[styles.image, { borderColor: colors.border, height: size, width: size }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.icon, borderWidth: 1 },
});
