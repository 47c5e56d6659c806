import { addDefaultPaymentMethods } from "@/commands/paymentMethods";
import {
  BrandHero,
  Button,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text,
} from "@/components/ui/primitives";
import { UnitFields } from "@/components/ui/settings/UnitFields";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useUpdateSettings } from "@/hooks/useSettings";

export function FirstRunScreen() {
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const updateSettings = useUpdateSettings();
  const addPaymentMethods = useCommand(addDefaultPaymentMethods);

  async function completeFirstRun() {
    await addPaymentMethods();
    updateSettings({ hasCompletedFirstRun: true });
  }

  return (
    <Screen>
      <ScrollContent>
        <BrandHero caption={translate("common.tagline")} />
        <Text role="heading" variant="heading">
          {translate("settings.firstRun.heading")}
        </Text>
        <UnitFields />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={translate("settings.firstRun.continue")}
          detail={translate("settings.firstRun.noAccount")}
          onPress={() => runAction(completeFirstRun)}
        />
      </ScreenFooter>
    </Screen>
  );
}
