import { StyleSheet } from "react-native";

import { Badge, Column, HeroCard, Icon, Row, Text } from "@/components/ui/primitives";
import { STATE_APPEARANCES } from "@/components/ui/reminders/appearance";
import { type ColorRole, spacing } from "@/constants/theme";
import type { VaultDocument } from "@/db/documents";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/lib/dates/localDate";
import { type DocumentType, getDocumentTitle } from "@/lib/documents/documentTypes";
import { describeRemaining } from "@/lib/reminders/reminder";
import { computeExpiryStatus } from "@/lib/reminders/status";
import { joinDetails } from "@/lib/text/joinDetails";

import { DOCUMENT_ICONS } from "./icons";

const CARD_COLORS: Record<DocumentType, ColorRole> = {
  license: "licenseCard",
  insurance: "insuranceCard",
  permit: "permitCard",
  other: "otherCard",
};

function ExpiryBadge({ expiryDate }: { expiryDate: LocalDate }) {
  const localization = useLocalization();
  const { translate } = localization;
  const today = useToday();
  const status = computeExpiryStatus(expiryDate, today);
  const { tense, span } = describeRemaining(status, today, localization);
  const label =
    status.state === "ok"
      ? translate("documents.badge.valid")
      : translate(`documents.badge.${tense}`, { span });
  return <Badge tone={STATE_APPEARANCES[status.state].tone} label={label} />;
}

/** A document drawn as a card in a wallet. */
export function DocumentCard({ document }: { document: VaultDocument }) {
  const { translate, formatter } = useLocalization();
  const { colors } = useTheme();
  const { type, number, expiryDate, photoPaths } = document;
  return (
    <HeroCard style={[styles.card, { backgroundColor: colors[CARD_COLORS[type]] }]}>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <Text variant="overline" color="onHeroVariant" numberOfLines={1}>
            {document.vehicleName ?? translate("documents.personal")}
          </Text>
          <Text variant="heading" color="onHero">
            {getDocumentTitle(document, translate)}
          </Text>
        </Column>
        <Icon name={DOCUMENT_ICONS[type]} size={32} color="onHero" />
      </Row>
      {number !== null && (
        <Text variant="heading" color="onHero" style={styles.number}>
          {number}
        </Text>
      )}
      <Row gap="sm" justify="space-between">
        <Text variant="caption" color="onHeroVariant">
          {joinDetails(
            expiryDate
              ? translate("documents.validUntil", { date: formatter.formatDate(expiryDate) })
              : translate("documents.noExpiry"),
            photoPaths.length > 0 &&
              translate("vehicles.records.photos", { count: photoPaths.length }),
          )}
        </Text>
        {expiryDate !== null && <ExpiryBadge expiryDate={expiryDate} />}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 150, justifyContent: "space-between", paddingVertical: spacing.lg },
  number: { letterSpacing: 1.5 },
});
