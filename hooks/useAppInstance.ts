import { createContext } from "react";

import type { Services } from "@/services/services";
import type { AppInstance } from "@/store/appInstance";

import { useRequiredContext } from "./useRequiredContext";

export const AppInstanceContext = createContext<AppInstance | null>(null);

export function useAppInstance(): AppInstance {
  return useRequiredContext(AppInstanceContext, "AppInstanceContext");
}

export function useServices(): Services {
  return useAppInstance().services;
}
