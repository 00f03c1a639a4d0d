export default function SeasonalCards() {
  return null;
}
