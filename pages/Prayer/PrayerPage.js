export default function PrayerPage() {
  return null;
}
