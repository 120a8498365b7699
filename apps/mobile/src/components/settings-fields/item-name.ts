/** Names a template, label or security key on a chip, and marks the organisation's as shared. */
export function formatItemName({ name, isShared }: { name: string; isShared: boolean }): string {
  return isShared ? `${name} · Shared` : name;
}
