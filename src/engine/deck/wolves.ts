/** The fewest and most wolves that the generator deals: about one in five, and one death short of a win. */
export function wolfRange(playerCount: number): { fewest: number; most: number } {
  const usual = Math.round(playerCount / 5);
  return { fewest: Math.max(1, usual - 1), most: Math.min(usual + 1, Math.floor(playerCount / 2) - 1) };
}
