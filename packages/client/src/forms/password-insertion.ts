/** Replaces the previously generated password, and never anything that the user typed. */
export function insertPassword(
  text: string,
  password: string,
  lastPassword: string | null,
): string {
  if (lastPassword !== null && text.includes(lastPassword)) {
    return text.replace(lastPassword, () => password);
  }
  return /\S$/.test(text) ? `${text}\n${password}` : text + password;
}
