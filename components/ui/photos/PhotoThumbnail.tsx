import { Image, type ImageStyle } from "expo-image";

import { Touchable } from "@/components/ui/primitives";
import { radii } from "@/constants/theme";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { usePhotoUri } from "@/hooks/usePhotos";
import { defineStyles } from "@/hooks/useTheme";
import type { PhotoInput } from "@/lib/photos/photoInput";

interface PhotoThumbnailProps {
  photo: PhotoInput;
  index: number;
  size: Pick<ImageStyle, "width" | "aspectRatio">;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, index, size, onPress }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { translate } = useLocalization();
  const { fileStore } = useServices();
  const getPhotoUri = usePhotoUri();
  const label = translate("photos.view", { number: index + 1 });
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {/* A disk cache would keep a copy of the photo after its record is deleted. */}
      <Image
        accessibilityLabel={label}
        source={fileStore.getImageSource(getPhotoUri(photo))}
        cachePolicy="memory"
        style={[styles.image, size]}
      />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  image: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
  },
}));
