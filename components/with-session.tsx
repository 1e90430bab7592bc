import type { ReactElement } from "react";

import { useSessionDetails, type SessionDetails } from "@/hooks/parking/use-session";
import { t } from "@/lib/strings";

import { Pending } from "./load-states";
import { GoneScreen, Screen } from "./screen";

interface Props {
  id: string;
  title: string;
  children(details: SessionDetails): ReactElement;
}

/** Shows a screen about one parking once it has loaded, or says why it cannot. */
export function WithSession({ id, title, children }: Props): ReactElement {
  const query = useSessionDetails(id);
  if (query.data) return children(query.data);
  if (query.data === null) return <GoneScreen title={title} reason={t("error.parkingGone")} />;
  return (
    <Screen title={title}>
      <Pending error={query.error} refetch={query.refetch} />
    </Screen>
  );
}
