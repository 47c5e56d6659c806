import { useState } from "react";

import { ListRow, Text, TextPromptSheet } from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { useRiderName } from "@/hooks/useRiderName";
import { useUpdateSettings } from "@/hooks/useSettings";

export function RiderNameRow() {
  const { translate } = useLocalization();
  const updateSettings = useUpdateSettings();
  const name = useRiderName();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="account-outline"
        title={name}
        subtitle={translate("intercom.name.hint")}
        aria-label={translate("intercom.name.changeLabel", { name })}
        trailing={
          <Text variant="control" color="onBrandContainer">
            {translate("intercom.name.change")}
          </Text>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title={translate("intercom.name.title")}
          fieldLabel={translate("intercom.name.label")}
          submitLabel={translate("intercom.name.save")}
          emptyMessage={translate("intercom.name.required")}
          initialText={name}
          onSubmit={(riderName) => updateSettings({ riderName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
