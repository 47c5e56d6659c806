import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/ui/primitives";
import { useDocuments } from "@/hooks/useDocuments";
import { useLocalization } from "@/hooks/useLocalization";

/** Keeps documents reachable in a garage that has no active vehicle, and so no shortcuts. */
export function VaultRow() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { data: documents = [] } = useDocuments(null);
  if (documents.length === 0) return null;
  return (
    <ListRow
      icon="shield-lock-outline"
      tone="brand"
      title={translate("documents.vault")}
      subtitle={translate("vehicles.records.documents", { count: documents.length })}
      onPress={() => navigation.navigate("Vault")}
    />
  );
}
