import { icons as illustrationSet } from '@iconify-json/fluent-emoji-flat';

export function hasIllustration(name: string): boolean {
  return name in illustrationSet.icons;
}

export function renderIllustration(name: string): string {
  const illustration = illustrationSet.icons[name];
  if (!illustration) throw new RangeError(`name must be a Fluent Emoji illustration; received "${name}"`);
  const { body, width = illustrationSet.width, height = illustrationSet.height } = illustration;
  return `<svg viewBox="0 0 ${String(width)} ${String(height)}">${body}</svg>`;
}
