import { Button, Column, HeroCard, Icon, Text } from "@/components/ui/primitives";

interface LobbyHeroProps {
  title: string;
  caption: string;
  actionLabel: string;
  onAction: () => void;
}

export function LobbyHero({ title, caption, actionLabel, onAction }: LobbyHeroProps) {
  return (
    <HeroCard>
      <Icon name="radio-handheld" size={48} color="onHero" />
      <Column gap="xl">
        <Column gap="xs">
          <Text variant="title" color="onHero">
            {title}
          </Text>
          <Text color="onHeroVariant">{caption}</Text>
        </Column>
        <Button variant="onHero" label={actionLabel} onPress={onAction} />
      </Column>
    </HeroCard>
  );
}
