import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { deleteDocument, saveDocument } from "@/commands/documents";
import { DOCUMENT_ICONS } from "@/components/ui/documents/icons";
import { PhotoListField } from "@/components/ui/photos/PhotoField";
import {
  ChipRow,
  DateField,
  FormScreen,
  FormTextField,
  IconCardSelect,
  Notice,
  QueryScreen,
  SwitchRow,
} from "@/components/ui/primitives";
import { VehicleChip } from "@/components/ui/vehicles/VehicleSelect";
import type { VaultDocument } from "@/db/documents";
import { useCommand } from "@/hooks/useCommand";
import { useDocumentSnapshot } from "@/hooks/useDocuments";
import { useFormValues } from "@/hooks/useFormValues";
import { useLocalization } from "@/hooks/useLocalization";
import { useOfferNotifications } from "@/hooks/useNotifications";
import { useToday } from "@/hooks/useToday";
import {
  createDocumentFormSchema,
  type DocumentInput,
  MAX_DOCUMENT_PHOTO_COUNT,
  suggestRenewedExpiry,
} from "@/lib/documents/documentForm";
import { DOCUMENT_TYPES } from "@/lib/documents/documentTypes";
import { toStoredPhoto } from "@/lib/photos/photoInput";

type DocumentFormParams = {
  documentId?: string;
  /** The owner of a new document. Without one it is personal. */
  vehicleId?: string | null;
  /** Proposes the next expiry date. */
  isRenewal?: boolean;
};

export function DocumentFormScreen({ route }: StaticScreenProps<DocumentFormParams>) {
  return (
    <QueryScreen kind="modal" title="" query={useDocumentSnapshot(route.params.documentId)}>
      {(stored) => <DocumentForm {...route.params} stored={stored} />}
    </QueryScreen>
  );
}

function DocumentForm({
  stored,
  vehicleId = null,
  isRenewal = false,
}: DocumentFormParams & { stored: VaultDocument | null }) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const today = useToday();
  const storeDocument = useCommand(saveDocument);
  const removeDocument = useCommand(deleteDocument);
  const offerNotifications = useOfferNotifications();
  const nextExpiryDate = suggestRenewedExpiry(stored?.expiryDate ?? today, today);

  const initialExpiryDate = isRenewal ? nextExpiryDate : (stored?.expiryDate ?? null);
  const form = useForm({
    resolver: zodResolver(createDocumentFormSchema(translate)),
    defaultValues: {
      type: stored?.type ?? (vehicleId ? "insurance" : "license"),
      vehicleId: stored ? stored.vehicleId : vehicleId,
      name: stored?.name ?? "",
      number: stored?.number ?? "",
      expiryDate: initialExpiryDate,
      photos: stored?.photoPaths.map(toStoredPhoto) ?? [],
    },
  });
  const [values, updateValues] = useFormValues(form);
  const editTitle = translate(isRenewal ? "documents.renewTitle" : "documents.edit");

  async function submitDocument(input: DocumentInput) {
    await storeDocument({ ...input, id: stored?.id });
    if (input.expiryDate) await offerNotifications();
    return translate(isRenewal ? "documents.form.renewed" : "documents.form.saved");
  }

  const deletion = stored && {
    ...translate("documents.deletion", { returnObjects: true }),
    onDelete: () => removeDocument(stored.id),
    // The screen below the form is the deleted document's own.
    onLeave: () => navigation.dispatch(StackActions.pop(2)),
  };

  return (
    <FormScreen
      title={stored ? editTitle : translate("documents.add")}
      form={form}
      attachPhoto={(photo, { photos }) => ({ photos: [...photos, photo] })}
      submitLabel={translate("documents.form.save")}
      onSubmit={submitDocument}
      deletion={isRenewal ? null : deletion}
    >
      {isRenewal && (
        <Notice tone="info" icon="autorenew" message={translate("documents.form.renewalHint")} />
      )}
      <ChipRow>
        <VehicleChip
          vehicleId={values.vehicleId}
          onSelect={({ id }) => updateValues({ vehicleId: id })}
          onSelectAll={() => updateValues({ vehicleId: null })}
          allOption={{ label: translate("documents.personal"), icon: "account-outline" }}
        />
      </ChipRow>
      <IconCardSelect
        columnCount={4}
        label={translate("vehicles.form.type")}
        options={DOCUMENT_TYPES.map((value) => ({
          value,
          label: translate(`documents.types.${value}`),
          icon: DOCUMENT_ICONS[value],
        }))}
        value={values.type}
        onChange={(type) => updateValues({ type })}
      />
      <FormTextField
        control={form.control}
        name="number"
        label={translate("documents.form.number")}
        placeholder={translate("common.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={translate("documents.form.name")}
        placeholder={translate("common.optional")}
      />
      <SwitchRow
        label={translate("documents.form.expires")}
        hint={translate("documents.form.expiresHint")}
        value={values.expiryDate !== null}
        onChange={(expires) =>
          updateValues({ expiryDate: expires ? (initialExpiryDate ?? nextExpiryDate) : null })
        }
      />
      {values.expiryDate !== null && (
        <DateField
          allowsFuture
          label={translate("documents.form.expiryDate")}
          value={values.expiryDate}
          onChange={(expiryDate) => updateValues({ expiryDate })}
        />
      )}
      <PhotoListField
        label={translate("documents.form.photos")}
        maxCount={MAX_DOCUMENT_PHOTO_COUNT}
        value={values.photos}
        onChange={(photos) => updateValues({ photos })}
      />
    </FormScreen>
  );
}
