export function noteTitle(title: string): string {
  return title.trim() || 'Untitled';
}
