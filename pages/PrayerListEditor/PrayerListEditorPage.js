export default function PrayerListEditorPage() {
  return null;
}
