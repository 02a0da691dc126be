const HASH_MODULUS = 1_000_003;
/** The golden angle: consecutive hashes get distant hues. */
const HUE_STEP = 137.508;

export function hashId(id: string): number {
  return [...id].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    7,
  );
}

/** Returns a stable two-color gradient for `id`, dark enough for white text at 4.5:1. */
export function getIdentityGradient(id: string): [string, string] {
  const hue = Math.round(hashId(id) * HUE_STEP) % 360;
  return [`hsl(${hue}, 58%, 27%)`, `hsl(${(hue + 35) % 360}, 62%, 10%)`];
}
