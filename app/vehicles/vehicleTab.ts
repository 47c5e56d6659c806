import type { ReactNode } from "react";

import type { VehicleSummary } from "@/db/vehicleSummary";

/** A tab of Vehicle Detail renders a list that starts with `header`, and a footer with its main action. */
export interface VehicleTabProps {
  summary: VehicleSummary;
  header: ReactNode;
}
