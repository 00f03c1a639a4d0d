export default function CityPickerPage() {
  return null;
}
