export default function RandomPage() {
  return null;
}
