export function announce(words: string): void {
  document.getElementById('announcer')?.replaceChildren(words);
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
