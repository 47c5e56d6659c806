import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";

/** Opens the Import screen. */
export function ImportRow() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  return (
    <ListRow
      icon="file-import-outline"
      tone="brand"
      title={translate("csvImport.entry.title")}
      subtitle={translate("csvImport.entry.summary")}
      onPress={() => navigation.navigate("Import")}
    />
  );
}
