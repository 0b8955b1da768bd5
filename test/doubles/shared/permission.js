/** What a permission request resolves with when the user's access is "all", "limited" or "none". */
export function permissionResponse(access) {
  const granted = access !== "none";
  const status = granted ? "granted" : "denied";
  return { granted, status, canAskAgain: granted, expires: "never", accessPrivileges: access };
}
