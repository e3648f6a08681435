import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FloatingButton } from "@/components/FloatingButton";
import type { IconComponent } from "@/components/Icon";
import { QueryBoundary } from "@/components/QueryBoundary";
import { Screen } from "@/components/Screen";
import type { CatalogKind } from "@/db/repositories/catalogUsage";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { type CatalogEntry, ENTRY_NOUNS } from "../catalogEntries";
import { useCatalog } from "../hooks/useCatalogQueries";
import { CatalogList } from "./CatalogList";

interface CatalogScreenProps<Kind extends CatalogKind> {
  kind: Kind;
  title: string;
  emptyIcon: IconComponent;
  emptyMessage: string;
  renderEntry(entry: CatalogEntry<Kind>): ReactNode;
  onCreate(): void;
}

export function CatalogScreen<Kind extends CatalogKind>({
  kind,
  title,
  emptyIcon,
  emptyMessage,
  renderEntry,
  onCreate,
}: CatalogScreenProps<Kind>) {
  const catalogQuery = useCatalog();
  const noun = ENTRY_NOUNS[kind];
  const createButtonProps = { label: `New ${noun}`, onPress: onCreate };

  return (
    <Screen title={title} leading={<DrawerButton />}>
      <QueryBoundary query={catalogQuery}>
        {(catalog) =>
          catalog[kind].length === 0 ? (
            <EmptyState
              icon={emptyIcon}
              title={`No ${noun}s yet`}
              message={emptyMessage}
            >
              <Button {...createButtonProps} icon={PlusIcon} />
            </EmptyState>
          ) : (
            <>
              <CatalogList<CatalogEntry<Kind>>
                kind={kind}
                entries={catalog[kind]}
                renderEntry={renderEntry}
              />
              <FloatingButton {...createButtonProps} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
