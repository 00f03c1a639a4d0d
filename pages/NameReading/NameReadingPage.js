export default function NameReadingPage() {
  return null;
}
