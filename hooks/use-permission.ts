import { PERMISSIONS, type Permission } from "@/constants/permissions";
import { useLedger } from "@/lib/queries";

export function usePermission(permission: Permission): boolean {
  const { role } = useLedger().account;
  return PERMISSIONS[permission].some((allowedRole) => allowedRole === role);
}
