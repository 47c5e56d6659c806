export type IntercomPermission = "nearbyDevices" | "microphone" | "camera";

export interface IntercomPermissions {
  hasPermission(permission: IntercomPermission): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(permission: IntercomPermission): Promise<boolean>;
}
