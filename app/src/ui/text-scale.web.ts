let scale: number | undefined;

export function useTextScale(): number {
  return readScale();
}

// Read once, since asking for a computed style forces the browser to lay the page out.
function readScale(): number {
  return (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
}
