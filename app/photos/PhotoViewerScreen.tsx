import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { ThemeProvider } from "@/components/ui/global/ThemeProvider";
import { ZoomableImage } from "@/components/ui/photos/ZoomableImage";
import { Column, IconButton, Row, Screen, ScreenFooter, Text } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { usePhotoUri } from "@/hooks/usePhotos";
import type { PhotoInput } from "@/lib/photos/photoInput";

type PhotoViewerParams = {
  title: string;
  photos: PhotoInput[];
  initialIndex: number;
  /** Shown large under the photo, such as a document's number. */
  caption?: string;
};

export function PhotoViewerScreen({ route }: StaticScreenProps<PhotoViewerParams>) {
  const { title, photos, initialIndex, caption } = route.params;
  const { translate } = useLocalization();
  const { sharing } = useServices();
  const { runAction } = useAction();
  const getPhotoUri = usePhotoUri();
  const [index, setIndex] = useState(initialIndex);

  const photo = photos[index];
  if (!photo) throw new Error(`Photo index ${index} is outside the ${photos.length} photos`);
  const uri = getPhotoUri(photo);
  const position = translate("photos.position", { number: index + 1, total: photos.length });

  return (
    <ThemeProvider appearance="dark">
      <Screen
        kind="modal"
        title={title}
        actions={
          <IconButton
            icon="share-variant-outline"
            label={translate("common.share")}
            onPress={() => runAction(() => sharing.shareFile(uri, "image/jpeg"))}
          />
        }
      >
        <ZoomableImage key={uri} uri={uri} label={position} />
        <ScreenFooter>
          {caption ? (
            <Text variant="heading" align="center">
              {caption}
            </Text>
          ) : null}
          <Row gap="md">
            {photos.length > 1 && (
              <IconButton
                icon="chevron-left"
                label={translate("photos.previous")}
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
            )}
            <Column flex={1}>
              {photos.length > 1 && (
                <Text variant="label" align="center">
                  {position}
                </Text>
              )}
              <Text variant="caption" color="onSurfaceVariant" align="center">
                {translate("photos.zoomHint")}
              </Text>
            </Column>
            {photos.length > 1 && (
              <IconButton
                icon="chevron-right"
                label={translate("photos.next")}
                disabled={index === photos.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            )}
          </Row>
        </ScreenFooter>
      </Screen>
    </ThemeProvider>
  );
}
