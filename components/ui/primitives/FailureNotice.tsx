import { Notice } from "./Notice";

/** Shows the `failureCause` of `useInlineAction`. Renders nothing without one. */
export function FailureNotice({ title, cause }: { title: string; cause: string | null }) {
  return (
    cause !== null && (
      <Notice tone="danger" icon="alert-circle-outline" title={title} message={cause} />
    )
  );
}
