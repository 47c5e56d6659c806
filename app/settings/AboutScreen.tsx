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
import { useStationAttribution } from "@/hooks/useStations";

const PRIVACY_TOPICS = [
  { key: "privacy.local", icon: "cellphone-lock" },
  { key: "privacy.backup", icon: "cloud-off-outline" },
  { key: "privacy.photos", icon: "image-lock-outline" },
  { key: "privacy.location", icon: "map-marker-outline" },
  { key: "privacy.intercom", icon: "radio-handheld" },
] as const;

const CREDIT_TOPICS = [
  { key: "credits.typeface", icon: "format-font" },
  { key: "credits.logos", icon: "car-info" },
  { key: "credits.recognition", icon: "line-scan" },
] as const;

type TopicKey = (typeof PRIVACY_TOPICS | typeof CREDIT_TOPICS)[number]["key"];

function TopicCard({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card>
      <Row accessible tabIndex={0} gap="md" align="flex-start">
        <IconTile icon={icon} tone="brand" />
        <Column flex={1}>
          <Text variant="label">{title}</Text>
          <Text color="onSurfaceVariant">{text}</Text>
        </Column>
      </Row>
    </Card>
  );
}

function TopicCards({ topics }: { topics: readonly { key: TopicKey; icon: IconName }[] }) {
  const { translate } = useLocalization();
  return topics.map(({ key, icon }) => (
    <TopicCard
      key={key}
      icon={icon}
      title={translate(`settings.about.${key}.title`)}
      text={translate(`settings.about.${key}.text`)}
    />
  ));
}

export function AboutScreen() {
  const { translate } = useLocalization();
  const { data: stationAttribution } = useStationAttribution();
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
          {stationAttribution ? (
            <TopicCard
              icon="gas-station"
              title={translate("stations.creditTitle")}
              text={stationAttribution}
            />
          ) : null}
          <TopicCard
            icon="weather-partly-cloudy"
            title={translate("weather.credit.title")}
            text={translate("weather.credit.text")}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
