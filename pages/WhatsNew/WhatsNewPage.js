export default function WhatsNewPage() {
  return null;
}
