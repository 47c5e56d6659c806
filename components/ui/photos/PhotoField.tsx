import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Icon, ListRow, Row, Section, Touchable } from "@/components/ui/primitives";
import { radii, shadows, touchTargets } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useLocalization } from "@/hooks/useLocalization";
import { usePhotoUri, usePickPhoto } from "@/hooks/usePhotos";
import { defineStyles } from "@/hooks/useTheme";
import type { PhotoInput } from "@/lib/photos/photoInput";

import { PhotoThumbnail } from "./PhotoThumbnail";

interface PhotoListFieldProps {
  label: string;
  value: PhotoInput[];
  onChange: (photos: PhotoInput[]) => void;
  maxCount: number;
}

/** Thumbnails that open the viewer, and a row that adds a photo while there is room. */
export function PhotoListField({ label, value: photos, onChange, maxCount }: PhotoListFieldProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const pickPhoto = usePickPhoto();
  const getPhotoUri = usePhotoUri();

  async function addPhoto() {
    const photo = await pickPhoto();
    if (photo) onChange([...photos, photo]);
  }

  return (
    <Section title={label}>
      {photos.length > 0 && (
        <Row wraps gap="sm">
          {photos.map((photo, index) => (
            <View key={getPhotoUri(photo)}>
              <PhotoThumbnail
                photo={photo}
                index={index}
                size={{ width: 112, aspectRatio: 1 }}
                onPress={() =>
                  navigation.navigate("PhotoViewer", { title: label, photos, initialIndex: index })
                }
              />
              <Touchable
                aria-label={translate("photos.remove", { number: index + 1 })}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
                style={styles.removeTarget}
              >
                <View style={styles.removeIcon}>
                  <Icon name="close" size={16} />
                </View>
              </Touchable>
            </View>
          ))}
        </Row>
      )}
      {photos.length < maxCount && (
        <ListRow
          icon="camera-plus-outline"
          title={translate("photos.add")}
          onPress={() => runAction(addPhoto)}
        />
      )}
    </Section>
  );
}

interface PhotoFieldProps {
  label: string;
  value: PhotoInput | null;
  onChange: (photo: PhotoInput | null) => void;
}

export function PhotoField({ label, value, onChange }: PhotoFieldProps) {
  return (
    <PhotoListField
      label={label}
      maxCount={1}
      value={value ? [value] : []}
      onChange={([photo]) => onChange(photo ?? null)}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: touchTargets.default,
    height: touchTargets.default,
    alignItems: "center",
    justifyContent: "center",
  },
  removeIcon: {
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.control,
  },
}));
