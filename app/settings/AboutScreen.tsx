import {
  BrandHero,
  Card,
  Column,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  Section,
  Text,
} from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";

const PRIVACY_TOPICS = [
  { key: "privacy.local", icon: "cellphone-lock" },
  { key: "privacy.backup", icon: "cloud-off-outline" },
  { key: "privacy.photos", icon: "image-lock-outline" },
] as const;

const CREDIT_TOPICS = [
  { key: "credits.typeface", icon: "format-font" },
  { key: "credits.logos", icon: "car-info" },
] as const;

type TopicKey = (typeof PRIVACY_TOPICS | typeof CREDIT_TOPICS)[number]["key"];

function TopicCards({ topics }: { topics: readonly { key: TopicKey; icon: IconName }[] }) {
  const { translate } = useLocalization();
  return topics.map(({ key, icon }) => (
    <Card key={key}>
      <Row accessible tabIndex={0} gap="md" align="flex-start">
        <IconTile icon={icon} tone="brand" />
        <Column flex={1}>
          <Text variant="label">{translate(`settings.about.${key}.title`)}</Text>
          <Text color="onSurfaceVariant">{translate(`settings.about.${key}.text`)}</Text>
        </Column>
      </Row>
    </Card>
  ));
}

export function AboutScreen() {
  const { translate } = useLocalization();
  const { appVersion } = useServices();
  return (
    <Screen title={translate("settings.about.title")}>
      <ScrollContent>
        <BrandHero caption={translate("settings.about.version", { version: appVersion })} />
        <Section title={translate("settings.about.privacyHeading")}>
          <TopicCards topics={PRIVACY_TOPICS} />
        </Section>
        <Section title={translate("settings.about.creditsHeading")}>
          <TopicCards topics={CREDIT_TOPICS} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
