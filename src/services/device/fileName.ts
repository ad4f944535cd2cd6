/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM = 60;

/** A name that every file system takes, from one that may hold the user's text. */
export function safeFileName(name: string): string {
  const clean = name.replace(/[\\/:*?"<>|%#]|[^ -\uffff]/g, '_');
  const dot = clean.lastIndexOf('.');
  const end = dot > 0 ? dot : clean.length;
  const stem = [...clean.slice(0, end)].slice(0, MAX_STEM).join('');
  return stem.replace(/^\./, '_') + clean.slice(end);
}
