/** Returns true if each part of evidence, with "…" between parts, is a verbatim quotation of sourceText. */
export function isQuotedFrom(sourceText: string, evidence: string): boolean {
  const singleSpacedText = sourceText.replace(/\s+/g, ' ');
  return evidence.split('…').every(part => singleSpacedText.includes(part.trim()));
}
