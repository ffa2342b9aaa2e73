let collator: Intl.Collator | undefined;

/** Orders as people expect: "Cabinet 2" comes before "Cabinet 10". */
export function compareNames(left: string, right: string): number {
  // Creating a collator is slow in Hermes, so it happens once and not at startup.
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(left, right);
}
