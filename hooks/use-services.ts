import { createContext } from "react";
import type { AppServices } from "@/lib/services/app-services";
import { useRequiredContext } from "./use-required-context";

export const ServicesContext = createContext<AppServices | null>(null);

/** The device services that the entry point handed to `createApp`. */
export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
