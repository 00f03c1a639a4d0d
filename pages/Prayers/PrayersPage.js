export default function PrayersPage() {
  return null;
}
