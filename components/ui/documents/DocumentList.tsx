import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import {
  Button,
  EmptyState,
  List,
  QueryView,
  ScreenFooter,
  Touchable,
} from "@/components/ui/primitives";
import { useDocuments } from "@/hooks/useDocuments";
import { useLocalization } from "@/hooks/useLocalization";

import { DocumentCard } from "./DocumentCard";

interface DocumentListProps {
  /** Null lists every document, including personal ones. */
  vehicleId: string | null;
  header: ReactNode;
  emptySize: "section" | "screen";
}

/** Document cards, and the button that adds one. */
export function DocumentList({ vehicleId, header, emptySize }: DocumentListProps) {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const query = useDocuments(vehicleId);
  return (
    <>
      <List
        items={(!query.error && query.data) || []}
        getKey={(document) => document.id}
        header={header}
        renderItem={(document) => (
          <Touchable
            onPress={() => navigation.navigate("DocumentDetail", { documentId: document.id })}
          >
            <DocumentCard document={document} />
          </Touchable>
        )}
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                size={emptySize}
                icon="shield-lock-outline"
                title={translate("documents.emptyTitle")}
                message={translate("documents.emptyMessage")}
              />
            )}
          </QueryView>
        }
      />
      <ScreenFooter>
        <Button
          label={translate("documents.add")}
          onPress={() => navigation.navigate("DocumentForm", { vehicleId })}
        />
      </ScreenFooter>
    </>
  );
}
