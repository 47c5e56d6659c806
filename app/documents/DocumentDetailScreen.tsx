import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import { DocumentCard } from "@/components/ui/documents/DocumentCard";
import { PhotoThumbnail } from "@/components/ui/photos/PhotoThumbnail";
import {
  Button,
  EmptyState,
  IconButton,
  QueryScreen,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
} from "@/components/ui/primitives";
import type { VaultDocument } from "@/db/documents";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useDialog } from "@/hooks/useDialog";
import { useDocument } from "@/hooks/useDocuments";
import { useLocalization } from "@/hooks/useLocalization";
import { getDocumentTitle } from "@/lib/documents/documentTypes";
import { toStoredPhoto } from "@/lib/photos/photoInput";

export function DocumentDetailScreen({ route }: StaticScreenProps<{ documentId: string }>) {
  return (
    <QueryScreen title="" query={useDocument(route.params.documentId)}>
      {(document) => <DocumentDetail document={document} />}
    </QueryScreen>
  );
}

function DocumentDetail({ document }: { document: VaultDocument }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { sharing, fileStore } = useServices();
  const { requestChoice } = useDialog();
  const { runAction } = useAction();
  const { id: documentId, number, expiryDate, photoPaths } = document;
  const title = getDocumentTitle(document, translate);
  const photos = photoPaths.map(toStoredPhoto);
  const hasPhotos = photos.length > 0;

  const openForm = (isRenewal = false) =>
    navigation.navigate("DocumentForm", { documentId, isRenewal });
  const openViewer = (initialIndex: number) =>
    navigation.navigate("PhotoViewer", {
      title,
      photos,
      initialIndex,
      caption: number ?? undefined,
    });

  async function sharePhoto() {
    const actions = photoPaths.map((value, index) => ({
      value,
      label: translate("photos.position", { number: index + 1, total: photoPaths.length }),
      variant: "secondary" as const,
    }));
    const path =
      actions.length > 1
        ? await requestChoice({ title, message: translate("documents.sharePrompt"), actions })
        : photoPaths[0];
    if (path) await sharing.shareFile(fileStore.getDocumentUri(path), "image/jpeg");
  }

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="pencil-outline"
          label={translate("documents.edit")}
          onPress={() => openForm()}
        />
      }
    >
      <ScrollContent>
        <DocumentCard document={document} />
        <Row gap="sm">
          {expiryDate !== null && (
            <Button
              variant="secondary"
              icon="autorenew"
              label={translate("documents.renew")}
              onPress={() => openForm(true)}
              style={{ flex: 1 }}
            />
          )}
          {hasPhotos && (
            <Button
              variant="secondary"
              icon="share-variant-outline"
              label={translate("common.share")}
              onPress={() => runAction(sharePhoto)}
              style={{ flex: 1 }}
            />
          )}
        </Row>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photoPaths[index]}
            photo={photo}
            index={index}
            size={{ width: "100%", aspectRatio: 1.58 }}
            onPress={() => openViewer(index)}
          />
        ))}
        {!hasPhotos && (
          <EmptyState
            icon="camera-plus-outline"
            title={translate("documents.noPhotosTitle")}
            message={translate("documents.noPhotosMessage")}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        {hasPhotos ? (
          <Button
            icon="fullscreen"
            label={translate("documents.show")}
            onPress={() => openViewer(0)}
          />
        ) : (
          <Button label={translate("photos.add")} onPress={() => openForm()} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
