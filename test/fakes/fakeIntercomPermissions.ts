import type { IntercomPermission } from "@/services/intercomPermissions";

/** Starts with nothing granted, and grants each request that is not in `deniedPermissions`. */
export function createFakeIntercomPermissions(deniedPermissions: IntercomPermission[] = []) {
  const grantedPermissions = new Set<IntercomPermission>();
  return {
    grantedPermissions,
    hasPermission: async (permission: IntercomPermission) => grantedPermissions.has(permission),
    async requestPermission(permission: IntercomPermission) {
      if (!deniedPermissions.includes(permission)) grantedPermissions.add(permission);
      return grantedPermissions.has(permission);
    },
  };
}
