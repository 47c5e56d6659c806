import { useLocalization } from "@/hooks/useLocalization";
import { describeError } from "@/lib/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { translate } = useLocalization();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={translate("common.errors.load")}
      message={describeError(error, translate)}
    >
      <Button variant="secondary" label={translate("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
