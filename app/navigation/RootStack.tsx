import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ReportsScreen } from "@/app/analytics/ReportsScreen";
import { BackupScreen } from "@/app/backup/BackupScreen";
import { RestoreScreen } from "@/app/backup/RestoreScreen";
import { DocumentDetailScreen } from "@/app/documents/DocumentDetailScreen";
import { DocumentFormScreen } from "@/app/documents/DocumentFormScreen";
import { VaultScreen } from "@/app/documents/VaultScreen";
import { FuelFormScreen } from "@/app/fuel/FuelFormScreen";
import { ImportScreen } from "@/app/import/ImportScreen";
import { TourRoomScreen } from "@/app/intercom/TourRoomScreen";
import { PhotoViewerScreen } from "@/app/photos/PhotoViewerScreen";
import { ReminderFormScreen } from "@/app/reminders/ReminderFormScreen";
import { RemindersScreen } from "@/app/reminders/RemindersScreen";
import { ExpenseFormScreen } from "@/app/service/ExpenseFormScreen";
import { ServiceFormScreen } from "@/app/service/ServiceFormScreen";
import { ServiceHistoryScreen } from "@/app/service/ServiceHistoryScreen";
import { AboutScreen } from "@/app/settings/AboutScreen";
import { FirstRunScreen } from "@/app/settings/FirstRunScreen";
import { PaymentMethodsScreen } from "@/app/settings/PaymentMethodsScreen";
import { SettingsScreen } from "@/app/settings/SettingsScreen";
import { UnitsScreen } from "@/app/settings/UnitsScreen";
import { PriceReportFormScreen } from "@/app/stations/PriceReportFormScreen";
import { StationDetailScreen } from "@/app/stations/StationDetailScreen";
import { StationFormScreen } from "@/app/stations/StationFormScreen";
import { StationImportScreen } from "@/app/stations/StationImportScreen";
import { MileageClaimScreen } from "@/app/trips/MileageClaimScreen";
import { MileageRatesFormScreen } from "@/app/trips/MileageRatesFormScreen";
import { TripDetailScreen } from "@/app/trips/TripDetailScreen";
import { TripFormScreen } from "@/app/trips/TripFormScreen";
import { TripRecorderScreen } from "@/app/trips/TripRecorderScreen";
import { OdometerFormScreen } from "@/app/vehicles/OdometerFormScreen";
import { VehicleDetailScreen } from "@/app/vehicles/VehicleDetailScreen";
import { VehicleFormScreen } from "@/app/vehicles/VehicleFormScreen";
import { SheetHost } from "@/components/ui/primitives/SheetHost";
import { useSettings } from "@/hooks/useSettings";

import { Tabs } from "./Tabs";

const useIsSetUp = () => useSettings().hasCompletedFirstRun;
const useIsFirstRun = () => !useIsSetUp();

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <SheetHost>{children}</SheetHost>,
  groups: {
    Setup: {
      if: useIsFirstRun,
      screens: { FirstRun: FirstRunScreen },
    },
    Main: {
      if: useIsSetUp,
      screens: {
        Tabs,
        VehicleDetail: VehicleDetailScreen,
        ServiceHistory: ServiceHistoryScreen,
        Reminders: RemindersScreen,
        Vault: VaultScreen,
        DocumentDetail: DocumentDetailScreen,
        Reports: ReportsScreen,
        TripRecorder: TripRecorderScreen,
        TripDetail: TripDetailScreen,
        MileageClaim: MileageClaimScreen,
        StationDetail: StationDetailScreen,
        StationImport: StationImportScreen,
        Settings: SettingsScreen,
        Units: UnitsScreen,
        PaymentMethods: PaymentMethodsScreen,
        Backup: BackupScreen,
        Restore: RestoreScreen,
        Import: ImportScreen,
        About: AboutScreen,
      },
    },
    Modals: {
      if: useIsSetUp,
      screenOptions: { presentation: "fullScreenModal", animation: "slide_from_bottom" },
      screens: {
        VehicleForm: VehicleFormScreen,
        OdometerForm: OdometerFormScreen,
        FuelForm: FuelFormScreen,
        ServiceForm: ServiceFormScreen,
        ExpenseForm: ExpenseFormScreen,
        ReminderForm: ReminderFormScreen,
        DocumentForm: DocumentFormScreen,
        TripForm: TripFormScreen,
        MileageRatesForm: MileageRatesFormScreen,
        StationForm: StationFormScreen,
        PriceReportForm: PriceReportFormScreen,
        PhotoViewer: PhotoViewerScreen,
        TourRoom: TourRoomScreen,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;
