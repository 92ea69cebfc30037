const BROWSER_DEFAULT_PX = 16;

const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  BROWSER_DEFAULT_PX;

export const textScale = (): number => scale;

export const scalable = (size: number): number => size * scale;
