import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/primitives";
import { spacing } from "@/constants/theme";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { usePhotoUri } from "@/hooks/usePhotos";
import type { PhotoInput } from "@/lib/photos/photoInput";

interface Size {
  width: number;
  height: number;
}

interface RotatedPhotoProps {
  photo: PhotoInput;
  quarterTurnCount: number;
  /** Draws over the photo, given its displayed size. */
  children: (size: Size) => ReactNode;
}

/** A whole photo, turned clockwise and as large as its parent allows. */
export function RotatedPhoto({ photo, quarterTurnCount, children }: RotatedPhotoProps) {
  const { translate } = useLocalization();
  const { fileStore } = useServices();
  const getPhotoUri = usePhotoUri();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [photoAspectRatio, setPhotoAspectRatio] = useState(3 / 4);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="danger"
        title={translate("photos.missing")}
        message={translate("receipts.crop.unopenable")}
      />
    );
  }

  const isSideways = quarterTurnCount % 2 === 1;
  const aspectRatio = isSideways ? 1 / photoAspectRatio : photoAspectRatio;
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const size = { width, height: width / aspectRatio };

  return (
    <View
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
      style={[styles.viewport, styles.centered]}
    >
      <View style={[size, styles.centered]}>
        <Image
          accessible
          accessibilityLabel={translate("receipts.crop.photo")}
          source={fileStore.getImageSource(getPhotoUri(photo))}
          contentFit="contain"
          cachePolicy="memory"
          onLoad={({ source }) => setPhotoAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={[
            isSideways ? { width: size.height, height: size.width } : size,
            { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] },
          ]}
        />
        {children(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the corners clear of Android's back gesture at the screen's edges.
  viewport: { flex: 1, marginHorizontal: spacing.xxxl, marginVertical: spacing.xxl },
  centered: { alignItems: "center", justifyContent: "center" },
});
