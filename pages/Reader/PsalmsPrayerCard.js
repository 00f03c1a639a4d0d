export default function PsalmsPrayerCard() {
  return null;
}
