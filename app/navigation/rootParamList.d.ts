import type { RootStackParamList } from "./RootStack";

// Types the routes of useNavigation everywhere, without an import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
