import { useNavigation } from "@react-navigation/native";

import { ExportRow } from "@/app/import/ExportRow";
import { ImportRow } from "@/app/import/ImportRow";
import {
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SegmentedControl,
} from "@/components/ui/primitives";
import { useLocalization } from "@/hooks/useLocalization";
import { usePaymentMethods } from "@/hooks/usePaymentMethods";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { APPEARANCES } from "@/lib/settings/settings";
import { joinDetails } from "@/lib/text/joinDetails";

export function SettingsScreen() {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { distanceUnit, volumeUnit, efficiencyFormat, currency, appearance, lastBackupDate } =
    useSettings();
  const updateSettings = useUpdateSettings();
  const { data: paymentMethods = [] } = usePaymentMethods();
  const unitNames = [distanceUnit, volumeUnit, efficiencyFormat].map((unit) =>
    translate(`units.name.${unit}`),
  );

  return (
    <Screen title={translate("settings.title")}>
      <ScrollContent>
        <Section title={translate("settings.appearance.label")}>
          <SegmentedControl
            label={translate("settings.appearance.label")}
            options={APPEARANCES.map((value) => ({
              value,
              label: translate(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={(value) => updateSettings({ appearance: value })}
          />
        </Section>
        <Section title={translate("settings.general")}>
          <ListRow
            icon="ruler"
            tone="brand"
            title={translate("settings.units")}
            subtitle={joinDetails(...unitNames, currency)}
            onPress={() => navigation.navigate("Units")}
          />
          <ListRow
            icon="credit-card-outline"
            tone="brand"
            title={translate("settings.paymentMethods.title")}
            subtitle={
              joinDetails(...paymentMethods.map(({ name }) => name)) ||
              translate("settings.paymentMethods.none")
            }
            onPress={() => navigation.navigate("PaymentMethods")}
          />
        </Section>
        <Section title={translate("backup.section")}>
          <ListRow
            icon="content-save-outline"
            tone="brand"
            title={translate("backup.title")}
            subtitle={
              lastBackupDate
                ? translate("backup.lastOn", { date: formatter.formatDate(lastBackupDate) })
                : translate("backup.never")
            }
            onPress={() => navigation.navigate("Backup")}
          />
          <ListRow
            icon="backup-restore"
            tone="brand"
            title={translate("backup.restore.title")}
            subtitle={translate("backup.restore.summary")}
            onPress={() => navigation.navigate("Restore")}
          />
          <ImportRow />
          <ExportRow />
        </Section>
        <Section title={translate("common.appName")}>
          <ListRow
            icon="information-outline"
            tone="brand"
            title={translate("settings.about.title")}
            subtitle={translate("settings.about.summary")}
            onPress={() => navigation.navigate("About")}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
