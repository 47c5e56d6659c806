import type { VehicleTabProps } from "@/app/vehicles/vehicleTab";
import { DocumentList } from "@/components/ui/documents/DocumentList";

export function DocumentsTab({ summary, header }: VehicleTabProps) {
  return <DocumentList vehicleId={summary.vehicle.id} header={header} emptySize="section" />;
}
